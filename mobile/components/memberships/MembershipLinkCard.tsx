import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Card } from '@/components/common/Card'
import { ListRow } from '@/components/common/ListRow'
import { MEMBERSHIP_STATUS_TONES } from '@/constants/memberships'
import { useMembershipOverview, usePlans } from '@/hooks/memberships'
import { useAppNavigation } from '@/hooks/navigation'
import { useFormatter } from '@/hooks/tower'
import { joinDetails } from '@/lib/text'

/** Leads a tenant to their membership, or to the plans. Hidden if there is neither. */
export function MembershipLinkCard(): ReactNode {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const formatter = useFormatter()
  const membership = useMembershipOverview().data?.membership
  const plans = usePlans().data
  const cheapestPlan = plans?.[0]
  const openMembership = (): void => navigation.navigate('Membership')
  if (!membership && plans?.length === 0) return null

  return (
    <Card className="!py-1.5">
      {membership && membership.status !== 'ended' ? (
        <ListRow
          icon={membership.pass ? 'qr-code-outline' : 'id-card-outline'}
          tone={MEMBERSHIP_STATUS_TONES[membership.status]}
          title={t(membership.pass ? 'memberships.link.pass' : 'memberships.link.own')}
          subtitle={joinDetails(
            membership.planName,
            t(`memberships.status.${membership.status}`),
            membership.paymentDue && t('memberships.link.paymentDue')
          )}
          onPress={openMembership}
        />
      ) : (
        <ListRow
          icon="id-card-outline"
          title={t('memberships.title')}
          subtitle={
            cheapestPlan &&
            t('memberships.link.from', { price: formatter.formatMoney(cheapestPlan.monthlyCents) })
          }
          onPress={openMembership}
        />
      )}
    </Card>
  )
}
