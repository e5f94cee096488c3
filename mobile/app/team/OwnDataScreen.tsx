import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/Button'
import { Callout } from '@/components/common/Callout'
import { Card } from '@/components/common/Card'
import { Icon } from '@/components/common/Icon'
import { ListRow } from '@/components/common/ListRow'
import { RowGroup } from '@/components/common/RowGroup'
import { Screen } from '@/components/common/Screen'
import { Section } from '@/components/common/Section'
import { Text } from '@/components/common/Text'
import { useCurrentUser } from '@/hooks/session'
import { useOwnDataDownload } from '@/hooks/team'

export default function OwnDataScreen(): ReactNode {
  const { t } = useTranslation()
  const isTenant = useCurrentUser().role !== 'staff'
  const { startDownload, isPending } = useOwnDataDownload()
  return (
    <Screen
      title={t('team.ownData.title')}
      footer={
        <Button
          label={t('team.ownData.download')}
          icon="download-outline"
          isLoading={isPending}
          onPress={startDownload}
        />
      }>
      <Card variant="hero" className="gap-1">
        <Icon name="shield-checkmark-outline" size={30} color="on-hero" />
        <Text variant="heading" color="on-hero" className="pt-4">
          {t('team.ownData.heading')}
        </Text>
        <Text color="on-hero-muted">{t('team.ownData.intro')}</Text>
      </Card>
      <Section title={t('team.ownData.contents')}>
        <RowGroup>
          <ListRow
            icon="person-outline"
            title={t('team.ownData.profile')}
            subtitle={t('team.ownData.profileDetail')}
          />
          <ListRow
            icon="chatbubbles-outline"
            title={t('team.ownData.messages')}
            subtitle={t('team.ownData.messagesDetail')}
          />
          {isTenant && (
            <ListRow
              icon="calendar-outline"
              title={t('team.ownData.activity')}
              subtitle={t('team.ownData.activityDetail')}
            />
          )}
        </RowGroup>
      </Section>
      <Callout
        tone="neutral"
        icon="information-circle-outline"
        text={t('team.ownData.erasureNote')}
      />
    </Screen>
  )
}
