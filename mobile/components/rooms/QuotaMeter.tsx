import { getRemainingMinutes } from '@oriel/contract/rooms/rules'
import { getWeekStart } from '@oriel/contract/rooms/slots'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Text } from '@/components/common/Text'
import { useBookingQuota } from '@/hooks/rooms/bookings'
import { useFormatter } from '@/hooks/tower'

type Props = {
  date: string
  /** The length of the booking that the user is about to make. */
  selectedMinutes?: number
}

export function QuotaMeter({ date, selectedMinutes = 0 }: Props): ReactNode {
  const { t } = useTranslation()
  const formatter = useFormatter()
  const quota = useBookingQuota(date).data
  const weekStart = getWeekStart(date)
  const remainingMinutes = quota ? getRemainingMinutes(quota) : 0
  const isExceeded = quota !== undefined && selectedMinutes > remainingMinutes
  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap justify-between gap-x-2">
        <Text variant="small" color="muted">
          {weekStart === getWeekStart(formatter.today)
            ? t('rooms.quota.thisWeek')
            : t('rooms.quota.otherWeek', {
                date: formatter.formatDateParts(weekStart, { day: 'numeric', month: 'short' })
              })}
        </Text>
        {quota && (
          <Text variant="label">
            {t('rooms.quota.remaining', {
              remaining: formatter.formatNumber(remainingMinutes / 60),
              limit: formatter.formatNumber(quota.limitMinutes / 60)
            })}
          </Text>
        )}
      </View>
      <View className="h-1.5 flex-row overflow-hidden rounded-full bg-line">
        {quota && (
          <>
            <View className="bg-ink" style={{ flexGrow: quota.usedMinutes }} />
            <View
              className={isExceeded ? 'bg-bad' : 'bg-brass'}
              style={{ flexGrow: selectedMinutes }}
            />
            <View style={{ flexGrow: Math.max(0, remainingMinutes - selectedMinutes) }} />
          </>
        )}
      </View>
      {isExceeded && (
        <Text role="alert" variant="small" color="bad">
          {t('rooms.quota.exceeded')}
        </Text>
      )}
    </View>
  )
}
