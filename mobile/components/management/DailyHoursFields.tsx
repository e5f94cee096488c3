import { type DailyHours, isOpenAllDay } from '@oriel/contract/openingHours'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { FieldPair } from '@/components/common/FieldPair'
import { TimeField } from '@/components/common/TimeField'

type Props = { hours: DailyHours; onChange: (hours: DailyHours) => void }

export function DailyHoursFields({ hours, onChange }: Props): ReactNode {
  const { t } = useTranslation()
  const { opensAt, closesAt } = hours
  const nextDayHint = t(isOpenAllDay(hours) ? 'common.allDay' : 'management.hours.nextDay')
  return (
    <FieldPair>
      <TimeField
        label={t('management.hours.from')}
        value={opensAt}
        onChange={(time) => onChange({ opensAt: time, closesAt })}
      />
      <TimeField
        label={t('management.hours.until')}
        hint={closesAt <= opensAt ? nextDayHint : undefined}
        value={closesAt}
        onChange={(time) => onChange({ opensAt, closesAt: time })}
      />
    </FieldPair>
  )
}
