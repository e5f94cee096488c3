import type { RoomEquipment } from '@oriel/contract/rooms/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Chip } from '@/components/common/Chip'
import { EQUIPMENT_ICONS } from '@/constants/rooms'
import { toggleValues } from '@/lib/toggleValues'

type Props = {
  options: readonly RoomEquipment[]
  value: RoomEquipment[]
  onChange: (equipment: RoomEquipment[]) => void
}

/** Use inside a `ChipRow`. */
export function EquipmentChips({ options, value, onChange }: Props): ReactNode {
  const { t } = useTranslation()
  return options.map((option) => (
    <Chip
      key={option}
      icon={EQUIPMENT_ICONS[option]}
      label={t(`rooms.equipment.${option}`)}
      isSelected={value.includes(option)}
      onPress={() => onChange(toggleValues(value, [option]))}
    />
  ))
}
