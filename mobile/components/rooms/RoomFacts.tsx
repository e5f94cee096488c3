import type { Room } from '@oriel/contract/rooms/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { FactRow } from '@/components/common/FactRow'
import { EQUIPMENT_ICONS } from '@/constants/rooms'

type Props = { room: Room }

export function RoomFacts({ room }: Props): ReactNode {
  const { t } = useTranslation()
  return (
    <FactRow
      facts={[
        { icon: 'people-outline', text: t('rooms.seats', { count: room.capacity }) },
        { icon: 'layers-outline', text: t('rooms.level', { level: room.level }) },
        ...room.equipment.map((item) => ({
          icon: EQUIPMENT_ICONS[item],
          text: t(`rooms.equipment.${item}`)
        }))
      ]}
    />
  )
}
