import type { MembershipPlan } from '@oriel/contract/memberships/schemas'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { EmptyState } from '@/components/common/EmptyState'
import { ListRow } from '@/components/common/ListRow'
import { QueryView } from '@/components/common/QueryView'
import { RowGroup } from '@/components/common/RowGroup'
import { Section } from '@/components/common/Section'
import { StatusBadge } from '@/components/common/StatusBadge'
import { useAmenityFormatter } from '@/hooks/amenities'
import { usePlans } from '@/hooks/memberships'
import { useFormatter } from '@/hooks/tower'
import { joinDetails } from '@/lib/text'

import { PlanSheet } from './PlanSheet'

export function PlansSection(): ReactNode {
  const { t } = useTranslation()
  const formatter = useFormatter()
  const { formatNames } = useAmenityFormatter()
  const query = usePlans()
  const [sheet, setSheet] = useState<{ plan?: MembershipPlan }>()
  const addAction = { label: t('memberships.plans.add'), onPress: () => setSheet({}) }

  function renderRow(plan: MembershipPlan): ReactNode {
    return (
      <ListRow
        key={plan.id}
        icon={plan.archivedAt ? 'archive-outline' : 'pricetag-outline'}
        title={plan.name}
        subtitle={joinDetails(
          formatter.formatMoney(plan.monthlyCents),
          formatNames(plan.facilities)
        )}
        trailing={
          plan.archivedAt ? (
            <StatusBadge tone="neutral" label={t('memberships.plans.archived')} />
          ) : undefined
        }
        onPress={() => setSheet({ plan })}
      />
    )
  }

  return (
    <Section
      title={t('memberships.plans.title')}
      action={query.data?.length ? addAction : undefined}>
      <QueryView query={query}>
        {(plans) =>
          plans.length === 0 ? (
            <EmptyState
              icon="pricetag-outline"
              title={t('memberships.plans.emptyTitle')}
              body={t('memberships.plans.emptyBody')}
              action={addAction}
            />
          ) : (
            <RowGroup>
              {plans.filter((plan) => !plan.archivedAt).map(renderRow)}
              {plans.filter((plan) => plan.archivedAt).map(renderRow)}
            </RowGroup>
          )
        }
      </QueryView>
      {sheet && <PlanSheet plan={sheet.plan} onClose={() => setSheet(undefined)} />}
    </Section>
  )
}
