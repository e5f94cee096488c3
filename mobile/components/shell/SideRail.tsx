import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { CountBadge } from '@/components/common/CountBadge'
import { Icon } from '@/components/common/Icon'
import { Text } from '@/components/common/Text'
import { useTower } from '@/hooks/tower'

import type { TabItem } from './FloatingTabBar'

type Props = { items: TabItem[] }

const RAIL_WIDTH = 210
const RAIL_PADDING = 14

export function SideRail({ items }: Props): ReactNode {
  const { t } = useTranslation()
  const { top, left } = useSafeAreaInsets()
  return (
    <View
      role="navigation"
      className="bg-hero"
      style={{
        width: RAIL_WIDTH + left,
        paddingTop: top,
        paddingLeft: RAIL_PADDING + left,
        paddingRight: RAIL_PADDING
      }}>
      <View className="gap-1 px-3 pb-5 pt-6">
        <Text variant="heading" color="on-hero">
          {t('common.appName')}
        </Text>
        <Text variant="small" color="on-hero-muted">
          {useTower().name}
        </Text>
      </View>
      <View role="tablist" className="gap-1">
        {items.map(({ label, accessibilityLabel, icon, unreadCount, isSelected, onPress }) => (
          <Pressable
            key={label}
            role="tab"
            aria-label={accessibilityLabel}
            aria-selected={isSelected}
            onPress={onPress}
            className={`min-h-11 flex-row items-center gap-3 rounded-xl px-3 hover:opacity-80 active:opacity-70 ${isSelected ? 'bg-hero-raised' : 'bg-hero'}`}>
            <Icon name={icon} size={21} color={isSelected ? 'on-hero' : 'on-hero-muted'} />
            <Text
              variant={isSelected ? 'strong' : 'body'}
              color={isSelected ? 'on-hero' : 'on-hero-muted'}
              className="flex-1">
              {label}
            </Text>
            <CountBadge count={unreadCount} />
          </Pressable>
        ))}
      </View>
    </View>
  )
}
