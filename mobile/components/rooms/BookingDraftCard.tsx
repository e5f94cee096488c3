import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { IconButton } from '@/components/common/IconButton'
import { ListRow } from '@/components/common/ListRow'
import { useAppNavigation } from '@/hooks/navigation'
import { useBookingDraft } from '@/hooks/rooms/bookingDraft'
import { useNow } from '@/hooks/runtime'
import { useFormatter } from '@/hooks/tower'
import { formatPeriod } from '@/lib/rooms/formatting'
import { joinDetails } from '@/lib/text'

export function BookingDraftCard(): ReactNode {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const formatter = useFormatter()
  const now = useNow()
  const { title, placement, clear } = useBookingDraft()
  if (!title || !placement || placement.start < now) return null
  return (
    <View className="flex-row items-center rounded-2xl bg-soft pl-4 pr-1">
      <View className="flex-1">
        <ListRow
          title={t('rooms.browse.draft')}
          subtitle={joinDetails(title, formatPeriod(formatter, placement))}
          onPress={() => navigation.navigate('NewBooking', placement)}
        />
      </View>
      <IconButton
        icon="close"
        color="muted"
        label={t('rooms.browse.discardDraft')}
        onPress={clear}
      />
    </View>
  )
}
