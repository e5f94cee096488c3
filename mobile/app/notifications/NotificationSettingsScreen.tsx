import {
  NOTIFICATION_KINDS_BY_ROLE,
  NOTIFICATION_RETENTION_DAYS,
  UNREAD_REPLY_MAIL_DELAY_MINUTES
} from '@oriel/contract/notifications/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { QueryView } from '@/components/common/QueryView'
import { RowGroup } from '@/components/common/RowGroup'
import { Screen } from '@/components/common/Screen'
import { Section } from '@/components/common/Section'
import { Text } from '@/components/common/Text'
import { NotificationKindRow } from '@/components/notifications/NotificationKindRow'
import { PermissionCard } from '@/components/notifications/PermissionCard'
import { useNotificationSettings } from '@/hooks/notifications'
import { useAccessRole, useCurrentUser } from '@/hooks/session'

export default function NotificationSettingsScreen(): ReactNode {
  const { t } = useTranslation()
  const settings = useNotificationSettings()
  const kinds = NOTIFICATION_KINDS_BY_ROLE[useAccessRole()]
  const isTenant = useCurrentUser().role !== 'staff'
  return (
    <Screen title={t('notifications.settings')} query={settings}>
      <PermissionCard />
      <Section title={t('notifications.alertMe')}>
        <QueryView query={settings}>
          {({ mutedKinds }) => (
            <RowGroup>
              {kinds.map((kind) => (
                <NotificationKindRow key={kind} kind={kind} isMuted={mutedKinds.includes(kind)} />
              ))}
            </RowGroup>
          )}
        </QueryView>
        <Text variant="small" color="muted">
          {t('notifications.retentionNote', { days: NOTIFICATION_RETENTION_DAYS })}
        </Text>
        {isTenant && (
          <Text variant="small" color="muted">
            {t('notifications.mailNote', { minutes: UNREAD_REPLY_MAIL_DELAY_MINUTES })}
          </Text>
        )}
      </Section>
    </Screen>
  )
}
