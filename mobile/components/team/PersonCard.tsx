import { getAccessRole } from '@oriel/contract/roles'
import type { User } from '@oriel/contract/team/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Avatar } from '@/components/common/Avatar'
import { Card } from '@/components/common/Card'
import { StatusBadge } from '@/components/common/StatusBadge'
import { Text } from '@/components/common/Text'
import { useFormatter } from '@/hooks/tower'

type Props = { user: User }

function RoleBadge({ user }: Props): ReactNode {
  const { t } = useTranslation()
  const formatter = useFormatter()
  if (user.deactivatedAt) {
    const date = formatter.formatFullDate(formatter.getDate(user.deactivatedAt))
    return <StatusBadge tone="neutral" label={t('team.person.left', { date })} />
  }
  const tone = user.role === 'admin' ? 'info' : 'good'
  return <StatusBadge tone={tone} label={t(`common.roles.${getAccessRole(user)}`)} />
}

export function PersonCard({ user }: Props): ReactNode {
  return (
    <Card variant="hero" className="gap-4">
      <View className="flex-row items-start justify-between gap-4">
        <Avatar name={user.name} size={56} isOnHero />
        <View className="shrink">
          <RoleBadge user={user} />
        </View>
      </View>
      <View className="gap-0.5">
        <Text variant="heading" color="on-hero">
          {user.name}
        </Text>
        {user.email !== null && (
          <Text selectable color="on-hero-muted">
            {user.email}
          </Text>
        )}
      </View>
    </Card>
  )
}
