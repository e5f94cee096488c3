import type { ScheduleBlock } from '@oriel/contract/rooms/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'

import { Text } from '@/components/common/Text'
import { useAppNavigation } from '@/hooks/navigation'
import { useCurrentUser } from '@/hooks/session'
import { useFormatter } from '@/hooks/tower'
import { formatTimeRange, getBookingTitle } from '@/lib/rooms/formatting'
import { joinDetails } from '@/lib/text'

type Props = { block: ScheduleBlock; rowCount: number }
type LabelProps = { title: string; details: string[]; color: 'info' | 'warn'; rowCount: number }

const BLOCK_CLASSES = 'my-0.5 flex-1 overflow-hidden rounded-xl px-3'

function BlockLabel({ title, details, color, rowCount }: LabelProps): ReactNode {
  return (
    <View className={rowCount > 1 ? 'pt-2.5' : 'flex-1 justify-center'}>
      <Text variant="label" color={color} numberOfLines={1} maxFontSizeMultiplier={1.15}>
        {title}
      </Text>
      {details.slice(0, rowCount).map((detail) => (
        <Text
          key={detail}
          variant="caption"
          color={color}
          numberOfLines={details.length > 1 ? 1 : rowCount}
          maxFontSizeMultiplier={1.15}>
          {detail}
        </Text>
      ))}
    </View>
  )
}

export function ScheduleBlockView({ block, rowCount }: Props): ReactNode {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const isStaff = useCurrentUser().role === 'staff'
  const timeRange = formatTimeRange(useFormatter(), block)
  const { booking, reason = '' } = block

  if (block.kind === 'closure') {
    return (
      <View accessible className={`bg-warn-soft ${BLOCK_CLASSES}`}>
        <BlockLabel
          title={t('rooms.day.closed')}
          details={[reason]}
          color="warn"
          rowCount={rowCount}
        />
      </View>
    )
  }
  if (!booking) {
    return (
      <View
        accessible
        role="group"
        aria-label={joinDetails(timeRange, t('rooms.day.booked'))}
        className={`bg-line pt-2.5 ${BLOCK_CLASSES}`}>
        <Text variant="small" maxFontSizeMultiplier={1.4}>
          {t('rooms.day.booked')}
        </Text>
      </View>
    )
  }
  const title = getBookingTitle(t, booking)
  const ownerNames = isStaff ? [booking.companyName, booking.userName] : [booking.userName]
  return (
    <Pressable
      role="button"
      aria-label={joinDetails(timeRange, title, ...ownerNames)}
      onPress={() => navigation.navigate('Booking', { bookingId: booking.id })}
      className={`bg-info-soft active:opacity-70 ${BLOCK_CLASSES}`}>
      <BlockLabel title={title} details={ownerNames} color="info" rowCount={rowCount} />
    </Pressable>
  )
}
