import type { MembershipPlan } from '@oriel/contract/memberships/schemas'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/Button'
import { Callout } from '@/components/common/Callout'
import { Sheet } from '@/components/common/Sheet'

import { PlanPicker } from './PlanPicker'

type Props = {
  plans: MembershipPlan[]
  subtitle: string
  warning?: string
  isLoading: boolean
  onConfirm: (planId: string) => void
  onClose: () => void
}

export function ChangePlanSheet({
  plans,
  subtitle,
  warning,
  isLoading,
  onConfirm,
  onClose
}: Props): ReactNode {
  const { t } = useTranslation()
  const [planId, setPlanId] = useState(plans[0]?.id)
  return (
    <Sheet
      title={t('memberships.change.plan.title')}
      subtitle={subtitle}
      onClose={onClose}
      footer={
        planId !== undefined && (
          <Button
            label={t('memberships.change.plan.label')}
            isLoading={isLoading}
            onPress={() => onConfirm(planId)}
          />
        )
      }>
      <PlanPicker plans={plans} selectedId={planId} onSelect={setPlanId} />
      {warning !== undefined && <Callout text={warning} />}
    </Sheet>
  )
}
