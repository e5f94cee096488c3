import type { ReactNode } from 'react'

type Props = { unitId: string }

export function DisruptionCallout(_props: Props): ReactNode {
  return null
}
