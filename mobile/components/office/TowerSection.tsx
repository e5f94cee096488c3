import type { Unit } from '@oriel/contract/office/schemas'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { EmptyState } from '@/components/common/EmptyState'
import { QueryView } from '@/components/common/QueryView'
import { Section } from '@/components/common/Section'
import { useReportCounts } from '@/hooks/notices'
import { useUnits } from '@/hooks/office'

import { StackingPlan } from './StackingPlan'
import { UnitStatusSheet } from './UnitStatusSheet'

/** The live stacking plan, from which staff edit the status of units. */
export function TowerSection(): ReactNode {
  const { t } = useTranslation()
  const query = useUnits()
  const reportCounts = useReportCounts()
  const [sheet, setSheet] = useState<{ unit?: Unit }>()
  const action = { label: t('office.tower.changeSeveral'), onPress: () => setSheet({}) }
  return (
    <Section title={t('office.tower.title')} action={query.data?.length ? action : undefined}>
      <QueryView query={query}>
        {(units) =>
          units.length > 0 ? (
            <StackingPlan
              units={units}
              reportCounts={reportCounts}
              onSelect={(unit) => setSheet({ unit })}
            />
          ) : (
            <EmptyState
              icon="business-outline"
              title={t('office.tower.emptyTitle')}
              body={t('office.tower.emptyBody')}
            />
          )
        }
      </QueryView>
      {sheet && <UnitStatusSheet unit={sheet.unit} onClose={() => setSheet(undefined)} />}
    </Section>
  )
}
