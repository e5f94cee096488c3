import type { User } from '@oriel/contract/team/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Avatar } from '@/components/common/Avatar'
import { ListRow } from '@/components/common/ListRow'
import { StatusBadge } from '@/components/common/StatusBadge'
import { useCurrentUser } from '@/hooks/session'

type Props = {
  user: User
  /** Shows the company or desk instead of the e-mail address. */
  showsAffiliation?: boolean
  onPress: () => void
}

export function UserRow({ user, showsAffiliation, onPress }: Props): ReactNode {
  const { t } = useTranslation()
  const { name, email, role, staffDesk, companyName } = user
  const isViewer = useCurrentUser().id === user.id
  const affiliation = staffDesk ? t(`common.desks.${staffDesk}`) : companyName
  const isAdmin = role === 'admin' && !user.deactivatedAt
  return (
    <ListRow
      leading={<Avatar name={name} size={44} />}
      title={isViewer ? t('team.people.you', { name }) : name}
      subtitle={(showsAffiliation ? affiliation : email) ?? undefined}
      subtitleLines={1}
      trailing={isAdmin ? <StatusBadge tone="info" label={t('common.roles.admin')} /> : undefined}
      onPress={onPress}
    />
  )
}
