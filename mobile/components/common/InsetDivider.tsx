import type { ReactNode } from 'react'
import { View } from 'react-native'

/** The separator of a list whose rows have their own horizontal padding. */
export function InsetDivider(): ReactNode {
  return <View className="mx-5 h-px bg-line" />
}
