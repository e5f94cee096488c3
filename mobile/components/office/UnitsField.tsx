import { formatUnitNumbers } from '@oriel/contract/office/rules'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Chip } from '@/components/common/Chip'
import { PickerField } from '@/components/common/PickerField'
import { useSelectedUnits } from '@/hooks/office'

import { UnitPickerSheet } from './UnitPickerSheet'

type Props = {
  unitIds: string[]
  onChange: (unitIds: string[]) => void
  error?: string
  /** Draws a chip instead of a field, for a form whose title already names its one unit. */
  isCollapsed?: boolean
  /** Shown beside the chip. */
  trailing?: ReactNode
}

export function UnitsField({ unitIds, onChange, error, isCollapsed, trailing }: Props): ReactNode {
  const { t } = useTranslation()
  const selectedUnits = useSelectedUnits(unitIds)
  const [isOpen, setIsOpen] = useState(false)
  return (
    <>
      {isCollapsed ? (
        <View className="-mb-1 flex-row flex-wrap items-center justify-between gap-3">
          <Chip icon="add" label={t('office.picker.addUnits')} onPress={() => setIsOpen(true)} />
          {trailing}
        </View>
      ) : (
        <PickerField
          label={t('office.units')}
          icon="business-outline"
          valueText={formatUnitNumbers(selectedUnits)}
          placeholder={t('common.choose')}
          error={error}
          onPress={() => setIsOpen(true)}
        />
      )}
      {isOpen && (
        <UnitPickerSheet unitIds={unitIds} onChange={onChange} onClose={() => setIsOpen(false)} />
      )}
    </>
  )
}
