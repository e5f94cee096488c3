import type { WeeklyHours } from '@oriel/contract/openingHours'
import { addDays, getWeekday } from '@oriel/contract/time'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { RowGroup } from '@/components/common/RowGroup'
import { Section } from '@/components/common/Section'
import { TowerTimeNote } from '@/components/common/TowerTimeNote'
import { ValueRow } from '@/components/common/ValueRow'
import { useFormatter } from '@/hooks/tower'

type Props = { hours: WeeklyHours }

/** The hours of the next seven days, starting today. */
export function WeekHoursSection({ hours }: Props): ReactNode {
  const { t } = useTranslation()
  const formatter = useFormatter()
  const dates = Array.from({ length: 7 }, (_, dayOffset) => addDays(formatter.today, dayOffset))
  return (
    <Section title={t('amenities.hours')}>
      <RowGroup>
        {dates.map((date) => {
          const isToday = date === formatter.today
          const isOpen = hours.weekdays.includes(getWeekday(date))
          const weekday = formatter.formatDateParts(date, { weekday: 'long' })
          return (
            <View key={date} className="py-2.5">
              <ValueRow
                label={isToday ? formatter.formatDay(date) : weekday}
                value={isOpen ? formatter.formatHours(hours) : t('amenities.closed')}
                isTotal={isToday}
                isMuted={!isOpen}
              />
            </View>
          )
        })}
      </RowGroup>
      <TowerTimeNote />
    </Section>
  )
}
