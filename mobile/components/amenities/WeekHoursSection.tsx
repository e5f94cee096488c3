import type { WeeklyHours } from '@oriel/contract/openingHours'
import { addDays, getWeekday } from '@oriel/contract/time'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { RowGroup } from '@/components/common/RowGroup'
import { Section } from '@/components/common/Section'
import { Text } from '@/components/common/Text'
import { TowerTimeNote } from '@/components/common/TowerTimeNote'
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
          const variant = isToday ? 'strong' : 'body'
          return (
            <View
              key={date}
              accessible
              className="flex-row flex-wrap justify-between gap-x-3 py-2.5">
              <Text variant={variant}>
                {isToday
                  ? formatter.formatDay(date)
                  : formatter.formatDateParts(date, { weekday: 'long' })}
              </Text>
              <Text variant={variant} color={isOpen ? 'text' : 'muted'}>
                {isOpen ? formatter.formatHours(hours) : t('amenities.closed')}
              </Text>
            </View>
          )
        })}
      </RowGroup>
      <TowerTimeNote />
    </Section>
  )
}
