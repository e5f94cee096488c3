import { officeRoutes } from '@oriel/contract/office/routes'
import { countRecipients } from '@oriel/contract/office/rules'
import type {
  AccessEntitlement,
  ParkingEntitlement,
  Unit,
  UnitStatusChange
} from '@oriel/contract/office/schemas'
import { useTranslation } from 'react-i18next'

import { type ListQuery, type PagedQuery, useRouteList, useRoutePages } from './api'
import { useFormatter } from './tower'

export function useUnits(): ListQuery<Unit> {
  return useRouteList(officeRoutes.listUnits, {})
}

export function useParking(companyId?: string): ListQuery<ParkingEntitlement> {
  return useRouteList(officeRoutes.listParking, { query: { companyId } })
}

export function useAccessEntitlements(): ListQuery<AccessEntitlement> {
  return useRouteList(officeRoutes.listAccessEntitlements, {})
}

export function useUnitStatusHistory(id: string): PagedQuery<UnitStatusChange> {
  return useRoutePages(officeRoutes.listUnitStatusChanges, { params: { id }, query: {} })
}

/** The live units with `unitIds`, in the tower's order. */
export function useSelectedUnits(unitIds: string[]): Unit[] {
  const { data: units = [] } = useUnits()
  return units.filter(({ id }) => unitIds.includes(id))
}

/** For staff: `38 people will be told`. Undefined until the headcounts have loaded. */
export function useRecipientsLabel(audience: Unit[] | 'tower'): string | undefined {
  const { t } = useTranslation()
  const formatter = useFormatter()
  const { data: headcounts } = useRouteList(officeRoutes.listHeadcounts, {})
  if (!headcounts) return undefined
  const count = countRecipients(audience === 'tower' ? headcounts : audience, headcounts)
  if (count === 0) return t('office.noRecipients')
  return t('office.recipients', { count, total: formatter.formatNumber(count) })
}
