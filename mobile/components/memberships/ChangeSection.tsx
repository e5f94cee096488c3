import { getLastDayOfMonth, getNextMonthStart } from '@oriel/contract/memberships/rules'
import type { Membership, MembershipChange } from '@oriel/contract/memberships/schemas'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { ConfirmSheet } from '@/components/common/ConfirmSheet'
import { ListRow } from '@/components/common/ListRow'
import { RowGroup } from '@/components/common/RowGroup'
import { Section } from '@/components/common/Section'
import type { IconName } from '@/constants/icons'
import { useMembershipMutation, usePlans } from '@/hooks/memberships'
import { type StorePurchase, useStorePlanIds } from '@/hooks/membershipStore'
import { useFormatter } from '@/hooks/tower'

import { ChangePlanSheet } from './ChangePlanSheet'

type Props = { membership: Membership; storePurchase: StorePurchase }
type ChangeType = MembershipChange['type']

const CHANGE_ICONS: Record<ChangeType, IconName> = {
  plan: 'swap-horizontal-outline',
  pause: 'pause-outline',
  resume: 'play-outline',
  end: 'exit-outline'
}

const TYPES_BY_STATE: Record<'active' | 'requested' | 'unpaid', ChangeType[]> = {
  active: ['plan', 'pause', 'end'],
  requested: ['resume', 'end'],
  unpaid: ['plan', 'end']
}

/** The changes that a member can schedule for the start of next month. */
export function ChangeSection({ membership, storePurchase }: Props): ReactNode {
  const { t } = useTranslation()
  const formatter = useFormatter()
  const plans = usePlans().data ?? []
  const storePlanIds = useStorePlanIds()
  const [openType, setOpenType] = useState<ChangeType>()
  const closeSheet = (): void => setOpenType(undefined)
  const change = useMembershipMutation('scheduleMembershipChange', { onSuccess: closeSheet })
  const { id, billing, pauseReason, scheduledChange } = membership
  if (membership.endReason === 'revoked') return null

  const isStoreBilled = billing === 'store'
  const otherPlans = plans.filter(
    (plan) =>
      plan.id !== membership.planId &&
      plan.name !== scheduledChange?.planName &&
      (!isStoreBilled || storePlanIds.includes(plan.id))
  )
  const availableTypes = TYPES_BY_STATE[pauseReason ?? 'active'].filter((type) =>
    type === 'plan' ? otherPlans.length > 0 : type !== scheduledChange?.type
  )
  const dates = {
    firstDate: formatter.formatFullDate(getNextMonthStart(formatter.today)),
    lastDate: formatter.formatFullDate(getLastDayOfMonth(formatter.today))
  }

  // A membership has one scheduled change, which a new one replaces.
  const replacementWarning =
    scheduledChange && scheduledChange.type !== openType
      ? t(`memberships.change.${scheduledChange.type}.replaced`)
      : undefined

  function changePlan(planId: string): void {
    if (isStoreBilled) storePurchase.mutate({ membershipId: id, planId }, { onSuccess: closeSheet })
    else change.mutate({ params: { id }, body: { type: 'plan', planId } })
  }

  function getConfirmationText(type: Exclude<ChangeType, 'plan'>): string {
    const paragraphs = [
      t(`memberships.change.${type}.body`, dates),
      replacementWarning,
      isStoreBilled && t('memberships.store.manageInStore')
    ]
    return paragraphs.filter(Boolean).join('\n\n')
  }

  return (
    <Section title={t('memberships.change.title')}>
      <RowGroup>
        {availableTypes.map((type) => (
          <ListRow
            key={type}
            icon={CHANGE_ICONS[type]}
            title={t(`memberships.change.${type}.label`)}
            onPress={() => setOpenType(type)}
          />
        ))}
      </RowGroup>
      {openType === 'plan' && (
        <ChangePlanSheet
          plans={otherPlans}
          subtitle={t('memberships.change.plan.body', dates)}
          warning={replacementWarning}
          isLoading={change.isPending || storePurchase.isPending}
          onConfirm={changePlan}
          onClose={closeSheet}
        />
      )}
      {openType && openType !== 'plan' && (
        <ConfirmSheet
          title={t(`memberships.change.${openType}.title`)}
          body={getConfirmationText(openType)}
          confirmLabel={t(`memberships.change.${openType}.label`)}
          isDestructive={openType === 'end'}
          isLoading={change.isPending}
          onConfirm={() => change.mutate({ params: { id }, body: { type: openType } })}
          onClose={closeSheet}
        />
      )}
    </Section>
  )
}
