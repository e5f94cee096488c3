import type { ReactNode } from 'react'

import { StaffHome } from '@/components/home/StaffHome'
import { TenantHome } from '@/components/home/TenantHome'
import { useCurrentUser } from '@/hooks/session'

export default function HomeScreen(): ReactNode {
  const { staffDesk } = useCurrentUser()
  return staffDesk ? <StaffHome desk={staffDesk} /> : <TenantHome />
}
