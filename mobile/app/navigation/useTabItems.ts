import { useTranslation } from 'react-i18next'

import type { TabItem } from '@/components/shell/FloatingTabBar'
import { useConversationCounts } from '@/hooks/chat/conversations'
import { useAccessRole } from '@/hooks/session'
import { playHaptic } from '@/lib/device/haptics'

import { navigationRef } from './linking'
import { type TabDefinition, TABS } from './tabs'

export function useVisibleTabs(): TabDefinition[] {
  const role = useAccessRole()
  return TABS.filter(({ roles }) => roles.includes(role))
}

export function useTabItems(selectedTab: string | undefined): TabItem[] {
  const { t } = useTranslation()
  const unreadMessageCount = useConversationCounts().data?.unreadCount ?? 0
  return useVisibleTabs().map(({ name, icon, selectedIcon }) => {
    const label = t(`common.tabs.${name}`)
    const unreadCount = name === 'Chat' ? unreadMessageCount : 0
    return {
      label,
      accessibilityLabel:
        unreadCount > 0 ? `${label}, ${t('common.unread', { count: unreadCount })}` : label,
      icon: name === selectedTab ? selectedIcon : icon,
      unreadCount,
      isSelected: name === selectedTab,
      onPress() {
        playHaptic('selection')
        navigationRef.navigate('Tabs', { screen: name }, { pop: true })
      }
    }
  })
}
