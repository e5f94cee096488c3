import type { RoomClosure } from '@oriel/contract/rooms/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { IconTile } from '@/components/common/IconTile'
import { Text } from '@/components/common/Text'
import { TextLink } from '@/components/common/TextLink'
import { useFormatter } from '@/hooks/tower'
import { formatPeriod } from '@/lib/rooms/formatting'

type Props = { closure: Omit<RoomClosure, 'id'>; onReopen?: () => void }

export function ClosureRow({ closure, onReopen }: Props): ReactNode {
  const { t } = useTranslation()
  const formatter = useFormatter()
  const { start, end } = closure
  return (
    <View className="flex-row gap-3 py-3">
      <IconTile icon="lock-closed-outline" tone="warn" />
      <View className="flex-1 items-start gap-0.5">
        <Text variant="strong">{t('rooms.schedule.closedRoom', { room: closure.roomName })}</Text>
        <Text variant="small">
          {formatter.getDate(start) === formatter.getDate(end)
            ? formatPeriod(formatter, closure)
            : `${formatter.formatDateTime(start)} – ${formatter.formatDateTime(end, 'inline')}`}
        </Text>
        <Text variant="small" color="muted" className="pb-1">
          {closure.reason}
        </Text>
        {onReopen && <TextLink label={t('rooms.schedule.reopen')} onPress={onReopen} />}
      </View>
    </View>
  )
}
