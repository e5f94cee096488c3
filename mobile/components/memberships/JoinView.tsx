import type {
  BillingMethod,
  Membership,
  MembershipOverview
} from '@oriel/contract/memberships/schemas'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/Button'
import { Columns } from '@/components/common/Columns'
import { EmptyState } from '@/components/common/EmptyState'
import { OfflineCallout } from '@/components/common/OfflineCallout'
import { QueryView } from '@/components/common/QueryView'
import { Screen } from '@/components/common/Screen'
import { Section } from '@/components/common/Section'
import { useMembershipMutation, usePlans } from '@/hooks/memberships'
import { useStorePlanIds } from '@/hooks/membershipStore'
import { useIsOffline } from '@/hooks/runtime'
import { createId } from '@/lib/device/createId'

import { BillingSection } from './BillingSection'
import { EndedMembershipCallout } from './EndedMembershipCallout'
import { PlanPicker } from './PlanPicker'
import { ReceiptsButton } from './ReceiptsButton'

type Props = {
  overview: MembershipOverview
  facility?: string
  onJoined: (membership: Membership) => void
  /** Leaves a pending membership as it is. */
  onCancel: () => void
}

export function JoinView({ overview, facility, onJoined, onCancel }: Props): ReactNode {
  const { t } = useTranslation()
  const { membership, billingMethods } = overview
  const pending = membership?.status === 'pending' ? membership : undefined
  const plansQuery = usePlans()
  const storePlanIds = useStorePlanIds()
  const isOffline = useIsOffline()
  const [id] = useState(createId)
  const [planId, setPlanId] = useState(pending?.planId)
  const [chosenBilling, setChosenBilling] = useState<BillingMethod>(pending?.billing ?? 'invoice')
  const join = useMembershipMutation('joinPlan', { onSuccess: onJoined })

  const plan =
    plansQuery.data?.find((item) => item.id === planId) ??
    plansQuery.data?.find((item) => item.facilities.some((kind) => kind === facility)) ??
    plansQuery.data?.[0]
  const isSoldInStore = plan !== undefined && storePlanIds.includes(plan.id)
  const methods = billingMethods.filter((method) => method !== 'store' || isSoldInStore)
  const billing = methods.includes(chosenBilling) ? chosenBilling : 'invoice'

  function renderFooter(): ReactNode {
    if (!plan) return undefined
    if (isOffline) return <OfflineCallout text={t('memberships.join.offline')} />
    return (
      <Button
        label={pending ? t('common.continue') : t('memberships.join.submit')}
        isLoading={join.isPending}
        onPress={() => join.mutate({ body: { id, planId: plan.id, billing } })}
      />
    )
  }

  return (
    <Screen
      title={t('memberships.title')}
      width="wide"
      query={plansQuery}
      actions={membership && <ReceiptsButton />}
      footer={renderFooter()}>
      {membership?.status === 'ended' && <EndedMembershipCallout membership={membership} />}
      <QueryView query={plansQuery}>
        {(plans) =>
          plan ? (
            <Columns
              first={
                <Section
                  title={t('memberships.join.plan')}
                  action={pending && { label: t('common.cancel'), onPress: onCancel }}>
                  <PlanPicker plans={plans} selectedId={plan.id} onSelect={setPlanId} />
                </Section>
              }
              second={
                <BillingSection
                  plan={plan}
                  methods={methods}
                  value={billing}
                  onChange={setChosenBilling}
                />
              }
            />
          ) : (
            <EmptyState
              icon="barbell-outline"
              title={t('memberships.plans.emptyTitle')}
              body={t('memberships.join.emptyBody')}
            />
          )
        }
      </QueryView>
    </Screen>
  )
}
