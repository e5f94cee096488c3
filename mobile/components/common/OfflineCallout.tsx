import type { ReactNode } from 'react'

import { Callout } from './Callout'

type Props = { text: string }

/** Explains why an action is blocked offline. */
export function OfflineCallout({ text }: Props): ReactNode {
  return <Callout icon="cloud-offline-outline" text={text} />
}
