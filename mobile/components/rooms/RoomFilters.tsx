import { type Room, ROOM_EQUIPMENT, type RoomEquipment } from '@oriel/contract/rooms/schemas'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/Button'
import { Chip } from '@/components/common/Chip'
import { ChipRow } from '@/components/common/ChipRow'
import { Sheet } from '@/components/common/Sheet'
import { Stepper } from '@/components/common/Stepper'

import { EquipmentChips } from './EquipmentChips'

export type RoomFilter = { peopleCount: number | null; equipment: RoomEquipment[] }

type Props = { rooms: Room[]; value: RoomFilter; onChange: (filter: RoomFilter) => void }

export const EMPTY_ROOM_FILTER: RoomFilter = { peopleCount: 1, equipment: [] }

export function matchesRoomFilter(room: Room, { peopleCount, equipment }: RoomFilter): boolean {
  return (
    room.capacity >= (peopleCount ?? 1) && equipment.every((item) => room.equipment.includes(item))
  )
}

export function RoomFilters({ rooms, value, onChange }: Props): ReactNode {
  const { t } = useTranslation()
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const closeSheet = (): void => setIsSheetOpen(false)
  const count = value.peopleCount ?? 1
  const offeredEquipment = rooms.flatMap(({ equipment }) => equipment)

  function clearPeopleCount(): void {
    closeSheet()
    onChange({ ...value, peopleCount: EMPTY_ROOM_FILTER.peopleCount })
  }

  return (
    <>
      <ChipRow>
        <Chip
          icon="people-outline"
          label={count > 1 ? t('rooms.people', { count }) : t('rooms.browse.people')}
          isSelected={count > 1}
          onPress={() => setIsSheetOpen(true)}
        />
        <EquipmentChips
          options={ROOM_EQUIPMENT.filter((item) => offeredEquipment.includes(item))}
          value={value.equipment}
          onChange={(equipment) => onChange({ ...value, equipment })}
        />
      </ChipRow>
      {isSheetOpen && (
        <Sheet
          title={t('rooms.browse.peopleTitle')}
          onClose={closeSheet}
          footer={
            <>
              <Button label={t('common.done')} onPress={closeSheet} />
              <Button
                label={t('rooms.browse.anySize')}
                variant="secondary"
                onPress={clearPeopleCount}
              />
            </>
          }>
          <Stepper
            label={t('rooms.browse.people')}
            min={1}
            max={Math.max(...rooms.map(({ capacity }) => capacity))}
            value={value.peopleCount}
            onChange={(peopleCount) => onChange({ ...value, peopleCount })}
          />
        </Sheet>
      )}
    </>
  )
}
