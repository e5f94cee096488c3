import type { User } from '@oriel/contract/team/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'

import { Avatar } from '@/components/common/Avatar'
import { Icon } from '@/components/common/Icon'
import { StatusBadge } from '@/components/common/StatusBadge'
import { Text } from '@/components/common/Text'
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
  // Unlike in a ListRow the second line is truncated, because an address cannot wrap.
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className="min-h-14 flex-row items-center gap-3 py-2.5 active:opacity-60">
      <Avatar name={name} size={44} />
      <View className="flex-1">
        <Text variant="strong" numberOfLines={2}>
          {isViewer ? t('team.people.you', { name }) : name}
        </Text>
        <Text variant="small" color="muted" numberOfLines={1}>
          {showsAffiliation ? affiliation : email}
        </Text>
      </View>
      {isAdmin ? (
        <StatusBadge tone="info" label={t('common.roles.admin')} />
      ) : (
        <Icon name="chevron-forward" size={18} color="muted" />
      )}
    </Pressable>
  )
}
