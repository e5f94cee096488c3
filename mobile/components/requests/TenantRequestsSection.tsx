import type { ReactNode } from 'react'

type Props = { userId: string }

export function TenantRequestsSection(_props: Props): ReactNode {
  return null
}
