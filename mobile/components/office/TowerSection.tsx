import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { EmptyState } from '@/components/common/EmptyState'
import { QueryView } from '@/components/common/QueryView'
import { Section } from '@/components/common/Section'
import { useUnits } from '@/hooks/office'

import { StackingPlan } from './StackingPlan'
import { UnitStatusSheet } from './UnitStatusSheet'

/** The live stacking plan, from which staff edit a unit's status. */
export function TowerSection(): ReactNode {
  const { t } = useTranslation()
  const query = useUnits()
  const [editedUnitId, setEditedUnitId] = useState<string>()
  const editedUnit = query.data?.find(({ id }) => id === editedUnitId)
  return (
    <Section title={t('office.tower.title')}>
      <QueryView query={query}>
        {(units) =>
          units.length > 0 ? (
            <StackingPlan units={units} onSelect={({ id }) => setEditedUnitId(id)} />
          ) : (
            <EmptyState
              icon="business-outline"
              title={t('office.tower.emptyTitle')}
              body={t('office.tower.emptyBody')}
            />
          )
        }
      </QueryView>
      {editedUnit && (
        <UnitStatusSheet unit={editedUnit} onClose={() => setEditedUnitId(undefined)} />
      )}
    </Section>
  )
}
