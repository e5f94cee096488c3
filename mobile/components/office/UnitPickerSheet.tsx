import type { Unit } from '@oriel/contract/office/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/Button'
import { QueryView } from '@/components/common/QueryView'
import { Sheet } from '@/components/common/Sheet'
import { useRecipientsLabel, useSelectedUnits, useUnits } from '@/hooks/office'
import { playHaptic } from '@/lib/device/haptics'
import { joinDetails } from '@/lib/text'
import { toggleValues } from '@/lib/toggleValues'

import { StackingPlan } from './StackingPlan'

type Props = { unitIds: string[]; onChange: (unitIds: string[]) => void; onClose: () => void }

export function UnitPickerSheet({ unitIds, onChange, onClose }: Props): ReactNode {
  const { t } = useTranslation()
  const selectedUnits = useSelectedUnits(unitIds)
  const summary = joinDetails(
    t('office.unitCount', { count: selectedUnits.length }),
    useRecipientsLabel(selectedUnits)
  )

  function toggleUnits(units: Unit[]): void {
    const getIds = (items: Unit[]): string[] => items.map(({ id }) => id)
    playHaptic('selection')
    onChange(toggleValues(getIds(selectedUnits), getIds(units)))
  }

  return (
    <Sheet
      title={t('office.picker.title')}
      subtitle={selectedUnits.length > 0 ? summary : t('office.picker.hint')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}>
      <QueryView query={useUnits()}>
        {(units) => (
          <StackingPlan
            units={units}
            onSelect={(unit) => toggleUnits([unit])}
            selection={{ unitIds, onSelectFloor: toggleUnits }}
          />
        )}
      </QueryView>
    </Sheet>
  )
}
