import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { listMenuEntries } from '@/app/navigation/screens'
import { Avatar } from '@/components/common/Avatar'
import { Card } from '@/components/common/Card'
import { Columns } from '@/components/common/Columns'
import { ListRow } from '@/components/common/ListRow'
import { RowGroup } from '@/components/common/RowGroup'
import { Screen } from '@/components/common/Screen'
import { Section } from '@/components/common/Section'
import { Text } from '@/components/common/Text'
import { AppearanceRow } from '@/components/more/AppearanceRow'
import { LanguageRow } from '@/components/more/LanguageRow'
import { SignOutButton } from '@/components/more/SignOutButton'
import { ScreenMenu } from '@/components/shell/ScreenMenu'
import { useAppNavigation } from '@/hooks/navigation'
import { useRuntime } from '@/hooks/runtime'
import { useAccessRole, useCurrentUser } from '@/hooks/session'
import { joinDetails } from '@/lib/text'

const ROLE_MENUS = ['company', 'building', 'records'] as const

export default function MoreScreen(): ReactNode {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const user = useCurrentUser()
  const role = useAccessRole()
  const roleMenus = ROLE_MENUS.filter((menu) => listMenuEntries(menu, role).length > 0)
  const accountMenu = <ScreenMenu menu="account" />
  return (
    <Screen variant="tab" title={t('common.tabs.More')} width="wide">
      <Columns
        first={
          <>
            <Card className="!py-1.5">
              <ListRow
                leading={<Avatar name={user.name} size={56} />}
                title={user.name}
                subtitle={joinDetails(t(`common.roles.${role}`), user.companyName)}
                onPress={() => navigation.navigate('Profile')}
              />
            </Card>
            {roleMenus.map((menu) => (
              <ScreenMenu key={menu} menu={menu} />
            ))}
            {roleMenus.length === 0 && accountMenu}
          </>
        }
        second={
          <>
            {roleMenus.length > 0 && accountMenu}
            <Section title={t('more.settings')}>
              <RowGroup>
                <LanguageRow />
                <AppearanceRow />
              </RowGroup>
            </Section>
            <SignOutButton />
            <Text variant="caption" color="muted" className="text-center">
              {t('more.version', { version: useRuntime().services.server.appVersion })}
            </Text>
          </>
        }
      />
    </Screen>
  )
}
