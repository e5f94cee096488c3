import type { Unit } from '@oriel/contract/office/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Chip } from '@/components/common/Chip'
import { ChipRow } from '@/components/common/ChipRow'
import { UNIT_STATUS_STYLES } from '@/constants/office'

type Props = { units: Unit[]; selectedId: string; onSelect: (unitId: string) => void }

/** Renders nothing for a company with one unit. */
export function UnitSwitcher({ units, selectedId, onSelect }: Props): ReactNode {
  const { t } = useTranslation()
  if (units.length < 2) return null
  return (
    <ChipRow>
      {units.map(({ id, unitNumber, status }) => (
        <Chip
          key={id}
          label={t('office.unit', { number: unitNumber })}
          icon={status === 'active' ? undefined : UNIT_STATUS_STYLES[status].icon}
          isSelected={id === selectedId}
          onPress={() => onSelect(id)}
        />
      ))}
    </ChipRow>
  )
}
