import type { ReactNode } from 'react'

type Props = { userId: string }

export function TenantVisitsSection(_props: Props): ReactNode {
  return null
}
