import { getRestOfMonth } from '@oriel/contract/memberships/rules'
import type { BillingMethod, MembershipPlan } from '@oriel/contract/memberships/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { OptionRow } from '@/components/common/OptionRow'
import { RowGroup } from '@/components/common/RowGroup'
import { Section } from '@/components/common/Section'
import { Text } from '@/components/common/Text'
import { BILLING_METHOD_ICONS } from '@/constants/memberships'
import { useFormatter } from '@/hooks/tower'

type Props = {
  plan: MembershipPlan
  methods: BillingMethod[]
  value: BillingMethod
  onChange: (method: BillingMethod) => void
}

export function BillingSection({ plan, methods, value, onChange }: Props): ReactNode {
  const { t } = useTranslation()
  const formatter = useFormatter()
  const { amountCents } = getRestOfMonth(formatter.today, plan.monthlyCents)
  // A store bills whole periods from the day of purchase.
  const isProrated = value !== 'store' && amountCents < plan.monthlyCents
  const price = formatter.formatMoney(plan.monthlyCents)
  return (
    <Section title={t('memberships.join.billing')}>
      <Text variant="small" color="muted">
        {isProrated
          ? t('memberships.join.proratedTerms', {
              firstPrice: formatter.formatMoney(amountCents),
              month: formatter.formatDateParts(formatter.today, { month: 'long' }),
              price
            })
          : t('memberships.join.terms', { price })}
      </Text>
      <View role="radiogroup" aria-label={t('memberships.join.billing')}>
        <RowGroup>
          {methods.map((method) => (
            <OptionRow
              key={method}
              icon={BILLING_METHOD_ICONS[method]}
              title={t(`memberships.billing.${method}`)}
              subtitle={t(`memberships.join.methods.${method}`)}
              isSelected={method === value}
              onPress={() => onChange(method)}
            />
          ))}
        </RowGroup>
      </View>
    </Section>
  )
}
