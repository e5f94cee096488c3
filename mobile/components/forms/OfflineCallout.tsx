import type { ReactNode } from 'react'

import { Callout } from '@/components/common/Callout'

type Props = { text: string }

/** Explains why an action is blocked offline. */
export function OfflineCallout({ text }: Props): ReactNode {
  return <Callout icon="cloud-offline-outline" text={text} />
}
