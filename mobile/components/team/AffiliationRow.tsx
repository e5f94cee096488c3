import type { User } from '@oriel/contract/team/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { ListRow } from '@/components/common/ListRow'
import { DESK_ICONS } from '@/constants/icons'
import { useAppNavigation } from '@/hooks/navigation'
import { useUnits } from '@/hooks/office'
import { useAccessRole } from '@/hooks/session'

type Props = { user: User }

/** A tenant's company with its units, or a staff member's desk. */
export function AffiliationRow({ user }: Props): ReactNode {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const isManager = useAccessRole() === 'management'
  const units = useUnits().data ?? []
  const { staffDesk, companyId, companyName } = user
  if (staffDesk) {
    return (
      <ListRow
        icon={DESK_ICONS[staffDesk]}
        title={t(`common.desks.${staffDesk}`)}
        subtitle={t(`team.role.descriptions.${staffDesk}`)}
      />
    )
  }
  if (!companyId || !companyName) return null
  return (
    <ListRow
      icon="briefcase-outline"
      title={companyName}
      subtitle={units
        .filter((unit) => unit.companyId === companyId)
        .map((unit) => t('office.unit', { number: unit.unitNumber }))
        .join(', ')}
      onPress={isManager ? () => navigation.push('Company', { companyId }) : undefined}
    />
  )
}
