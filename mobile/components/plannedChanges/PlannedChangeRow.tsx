import type { PlannedChange } from '@oriel/contract/plannedChanges/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { DateTile } from '@/components/common/DateTile'
import { ListRow } from '@/components/common/ListRow'
import { UNIT_STATUS_STYLES } from '@/constants/office'
import { useUnits } from '@/hooks/office'
import { useFormatter } from '@/hooks/tower'
import { formatPeriod } from '@/lib/office/formatPeriod'
import { getUnitsLabel } from '@/lib/office/units'
import { joinDetails } from '@/lib/text'

type Props = { change: PlannedChange; onPress: () => void }

export function PlannedChangeRow({ change, onPress }: Props): ReactNode {
  const { status, note, units, startsAt, expectedEndAt } = change
  const { t } = useTranslation()
  const period = formatPeriod(t, useFormatter(), startsAt, expectedEndAt)
  const hasSingleUnit = useUnits().data?.length === 1
  const statusLabel = note !== '' && t(`office.status.${status}`)
  return (
    <ListRow
      leading={<DateTile instant={startsAt} tone={UNIT_STATUS_STYLES[status].tone} />}
      title={note || t(`plannedChanges.summaries.${status}`)}
      subtitle={
        hasSingleUnit
          ? joinDetails(statusLabel, period)
          : `${joinDetails(statusLabel, getUnitsLabel(t, units))}\n${period}`
      }
      subtitleLines={4}
      onPress={onPress}
    />
  )
}
