import type { UnitStatus } from '@oriel/contract/office/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { StatusBadge } from '@/components/common/StatusBadge'
import { UNIT_STATUS_STYLES } from '@/constants/office'

type Props = { status: UnitStatus }

export function UnitStatusBadge({ status }: Props): ReactNode {
  const { t } = useTranslation()
  return <StatusBadge tone={UNIT_STATUS_STYLES[status].tone} label={t(`office.status.${status}`)} />
}
