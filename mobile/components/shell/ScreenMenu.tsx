import { CommonActions } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import type { MenuName } from '@/app/navigation/defineScreens'
import { listMenuEntries } from '@/app/navigation/screens'
import { ListRow } from '@/components/common/ListRow'
import { RowGroup } from '@/components/common/RowGroup'
import { Section } from '@/components/common/Section'
import { useAppNavigation } from '@/hooks/navigation'
import { useAccessRole } from '@/hooks/session'

type Props = { menu: MenuName }

/** The screens of `menu` that the user's role can open. Renders nothing if there are none. */
export function ScreenMenu({ menu }: Props): ReactNode {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const entries = listMenuEntries(menu, useAccessRole())
  if (entries.length === 0) return null
  return (
    <Section title={t(`common.menus.${menu}`)}>
      <RowGroup>
        {entries.map(({ name, icon, title, subtitle }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(title)}
            subtitle={subtitle && t(subtitle)}
            onPress={() => navigation.dispatch(CommonActions.navigate(name))}
          />
        ))}
      </RowGroup>
    </Section>
  )
}
