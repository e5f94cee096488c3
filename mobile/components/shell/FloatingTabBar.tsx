import { BlurView } from 'expo-blur'
import type { ReactNode } from 'react'
import { Platform, Pressable, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { CountBadge } from '@/components/common/CountBadge'
import { Icon } from '@/components/common/Icon'
import { Text } from '@/components/common/Text'
import type { IconName } from '@/constants/icons'
import { useAppColorScheme, usePalette } from '@/hooks/theme'

export type TabItem = {
  label: string
  accessibilityLabel: string
  icon: IconName
  unreadCount: number
  isSelected: boolean
  onPress: () => void
}

type Props = { items: TabItem[] }

const BAR_HEIGHT = 66
const BAR_MARGIN = 12
export const TAB_BAR_CLEARANCE = BAR_HEIGHT + BAR_MARGIN

export function FloatingTabBar({ items }: Props): ReactNode {
  const { bottom, left, right } = useSafeAreaInsets()
  const scheme = useAppColorScheme()
  // Android's BlurView needs a blur target view, so the bar is opaque there.
  const isBlurred = Platform.OS !== 'android'
  return (
    <View
      className="absolute rounded-full"
      style={{
        height: BAR_HEIGHT,
        bottom: Math.max(bottom, BAR_MARGIN),
        left: left + BAR_MARGIN,
        right: right + BAR_MARGIN,
        boxShadow: `0 4px 18px ${usePalette().shadow}`
      }}>
      <View className="flex-1 overflow-hidden rounded-full border border-line">
        {isBlurred && <BlurView tint={scheme} intensity={60} style={StyleSheet.absoluteFill} />}
        <View
          role="tablist"
          className={`flex-1 flex-row rounded-full px-2 ${isBlurred ? 'bg-glass' : 'bg-page'}`}>
          {items.map(({ label, accessibilityLabel, icon, unreadCount, isSelected, onPress }) => (
            <Pressable
              key={label}
              role="tab"
              aria-label={accessibilityLabel}
              aria-selected={isSelected}
              onPress={onPress}
              className="min-w-11 shrink grow items-center justify-center gap-0.5 active:opacity-60">
              <View>
                <Icon name={icon} size={23} color={isSelected ? 'ink' : 'muted'} />
                <View aria-hidden className="absolute -top-1.5 left-3.5 w-10 items-start">
                  <CountBadge count={unreadCount} />
                </View>
              </View>
              <Text
                variant={isSelected ? 'selectedTab' : 'tab'}
                color={isSelected ? 'text' : 'muted'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.1}
                className="min-w-[50px] text-center">
                {label}
              </Text>
            </Pressable>
          ))}
        </View>
      </View>
    </View>
  )
}
