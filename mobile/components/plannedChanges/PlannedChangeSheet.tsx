import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { ListRow } from '@/components/common/ListRow'
import { RowGroup } from '@/components/common/RowGroup'
import { Sheet } from '@/components/common/Sheet'
import { Text } from '@/components/common/Text'
import { TowerTimeNote } from '@/components/common/TowerTimeNote'
import { useSelectedUnits } from '@/hooks/office'
import { usePlannedChanges } from '@/hooks/plannedChanges'
import { useCurrentUser } from '@/hooks/session'
import { useFormatter } from '@/hooks/tower'

import { CancelChangeButton } from './CancelChangeButton'

type Props = { changeId: string; onClose: () => void }

/** Renders nothing once the change has started or is cancelled. */
export function PlannedChangeSheet({ changeId, onClose }: Props): ReactNode {
  const { t } = useTranslation()
  const formatter = useFormatter()
  const isStaff = useCurrentUser().role === 'staff'
  const change = usePlannedChanges().data?.find(({ id }) => id === changeId)
  const units = useSelectedUnits(change?.units.map(({ id }) => id) ?? [])
  if (!change) return null
  const { status, note, desk, startsAt, expectedEndAt } = change
  return (
    <Sheet
      title={t(`plannedChanges.summaries.${status}`)}
      subtitle={t(`common.desks.${desk}`)}
      onClose={onClose}
      footer={isStaff && <CancelChangeButton change={change} />}>
      {note !== '' && <Text>{note}</Text>}
      <RowGroup>
        <ListRow
          icon="time-outline"
          title={formatter.formatDateTime(startsAt)}
          subtitle={t('office.sheet.starts')}
        />
        <ListRow
          icon="flag-outline"
          title={expectedEndAt ? formatter.formatDateTime(expectedEndAt) : t('office.sheet.noEnd')}
          subtitle={t('office.sheet.expectedEnd')}
        />
        {units.map(({ id, unitNumber, companyName }) => (
          <ListRow
            key={id}
            icon="business-outline"
            title={t('office.unit', { number: unitNumber })}
            subtitle={companyName ?? t('office.vacant')}
          />
        ))}
      </RowGroup>
      <TowerTimeNote />
    </Sheet>
  )
}
