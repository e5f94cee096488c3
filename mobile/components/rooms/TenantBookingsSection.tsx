import type { ReactNode } from 'react'

type Props = { userId: string }

export function TenantBookingsSection(_props: Props): ReactNode {
  return null
}
