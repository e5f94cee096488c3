import type { Room } from '@oriel/contract/rooms/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { type Fact, FactRow } from '@/components/common/FactRow'
import { EQUIPMENT_ICONS } from '@/constants/rooms'

type Props = { room: Room; isEquipmentOnly?: boolean }

export function RoomFacts({ room, isEquipmentOnly }: Props): ReactNode {
  const { t } = useTranslation()
  const summary: Fact[] = [
    { icon: 'people-outline', text: t('rooms.seats', { count: room.capacity }) },
    { icon: 'layers-outline', text: t('rooms.level', { level: room.level }) }
  ]
  const equipment = room.equipment.map((item) => ({
    icon: EQUIPMENT_ICONS[item],
    text: t(`rooms.equipment.${item}`)
  }))
  return <FactRow facts={isEquipmentOnly ? equipment : [...summary, ...equipment]} />
}
