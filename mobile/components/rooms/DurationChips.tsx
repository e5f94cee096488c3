import { BOOKING_DURATIONS } from '@oriel/contract/rooms/slots'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Chip } from '@/components/common/Chip'
import { ChipRow } from '@/components/common/ChipRow'
import { Text } from '@/components/common/Text'
import type { SlotSelection } from '@/hooks/rooms/slotSelection'
import { useFormatter } from '@/hooks/tower'

type Props = { selection: SlotSelection }

export function DurationChips({ selection }: Props): ReactNode {
  const { t } = useTranslation()
  const formatter = useFormatter()

  /** `1.5 h` instead of `1 h 30 min`, so that more chips fit a phone. */
  function formatLabel(minutes: number): string {
    if (minutes < 60) return formatter.formatDuration(minutes)
    return t('common.units.hours', { value: formatter.formatNumber(minutes / 60) })
  }

  return (
    <View>
      <Text variant="label">{t('rooms.day.duration')}</Text>
      <ChipRow>
        {BOOKING_DURATIONS.map((minutes) => (
          <Chip
            key={minutes}
            label={formatLabel(minutes)}
            isSelected={minutes === selection.minutes}
            disabled={minutes > selection.maxMinutes}
            onPress={() => selection.selectMinutes(minutes)}
          />
        ))}
      </ChipRow>
    </View>
  )
}
