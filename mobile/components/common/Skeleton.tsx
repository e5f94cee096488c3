import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

type Props = { hasHero?: boolean; rowCount?: number }

export function Skeleton({ hasHero, rowCount = 4 }: Props): ReactNode {
  const { t } = useTranslation()
  return (
    <View
      testID="skeleton"
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      className="gap-5 py-1">
      {hasHero && <View className="h-44 rounded-3xl bg-soft" />}
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} className="flex-row items-center gap-3">
          <View className="h-11 w-11 rounded-[14px] bg-soft" />
          <View className="flex-1 gap-2">
            <View className="h-3.5 w-1/2 rounded-full bg-soft" />
            <View className="h-3 w-3/4 rounded-full bg-soft" />
          </View>
        </View>
      ))}
    </View>
  )
}
