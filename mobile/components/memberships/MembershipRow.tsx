import type { Membership } from '@oriel/contract/memberships/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Avatar } from '@/components/common/Avatar'
import { ListRow } from '@/components/common/ListRow'
import { useAccessRole } from '@/hooks/session'
import { useFormatter } from '@/hooks/tower'
import { joinDetails } from '@/lib/text'

import { MembershipStatusBadge } from './MembershipStatusBadge'

type Props = { membership: Membership; onPress: () => void }

export function MembershipRow({ membership, onPress }: Props): ReactNode {
  const { t } = useTranslation()
  const formatter = useFormatter()
  const isAdmin = useAccessRole() === 'admin'
  const { userName, companyName, planName, monthlyCents, scheduledChange } = membership
  const detail = isAdmin ? formatter.formatMoney(monthlyCents) : companyName
  return (
    <ListRow
      leading={<Avatar name={userName} size={44} />}
      title={userName}
      subtitle={joinDetails(
        planName,
        scheduledChange ? t(`memberships.list.scheduled.${scheduledChange.type}`) : detail
      )}
      subtitleLines={1}
      trailing={<MembershipStatusBadge membership={membership} />}
      onPress={onPress}
    />
  )
}
