import type { ReactNode } from 'react'

type Props = { code: string; onDone: () => void }

export function MembershipScanResult(_props: Props): ReactNode {
  return null
}
