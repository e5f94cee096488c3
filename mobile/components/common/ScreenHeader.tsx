import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useAppNavigation } from '@/hooks/navigation'
import { useIsCompactLayout, useIsWideLayout } from '@/hooks/theme'

import { IconButton } from './IconButton'
import { Text } from './Text'

export type ScreenHeaderProps = {
  title: string
  /** `tab` is a large title, `bar` has a back button, and `pane` is a bar without one. */
  variant?: 'tab' | 'bar' | 'pane'
  /** A line above the title. */
  eyebrow?: string
  subtitle?: string
  /** A chevron beside the title, for a title that the user can switch. */
  titleAction?: { label: string; onPress: () => void }
  leading?: ReactNode
  actions?: ReactNode
}

const VARIANT_CLASSES = {
  tab: 'pb-3 pl-5 pt-5',
  bar: 'py-2 pl-2',
  pane: 'py-2 pl-5'
}

export function ScreenHeader({
  title,
  variant = 'bar',
  eyebrow,
  subtitle,
  titleAction,
  leading,
  actions
}: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const isTab = variant === 'tab'
  const minHeight = useIsWideLayout() ? 'min-h-[76px]' : 'min-h-[60px]'
  const tabTitleVariant = useIsCompactLayout() ? 'heading' : 'title'
  return (
    <View className={`flex-row items-center pr-4 ${minHeight} ${VARIANT_CLASSES[variant]}`}>
      {variant === 'bar' && (
        <IconButton icon="chevron-back" label={t('common.back')} onPress={navigation.goBack} />
      )}
      {leading && <View className="mr-3">{leading}</View>}
      <View className="flex-1 pr-2">
        {eyebrow ? (
          <Text variant="small" color="muted" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {eyebrow}
          </Text>
        ) : null}
        <View className="flex-row items-center">
          <Text
            role="heading"
            variant={isTab ? tabTitleVariant : 'bar'}
            numberOfLines={titleAction ? 1 : 2}
            maxFontSizeMultiplier={1.4}
            className="shrink">
            {title}
          </Text>
          {titleAction && (
            <View className="-my-2 -ml-1.5 -mr-4">
              <IconButton icon="chevron-down" {...titleAction} />
            </View>
          )}
        </View>
        {subtitle ? (
          <Text
            variant={isTab ? 'body' : 'small'}
            color="muted"
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      <View className="flex-row items-center gap-1.5">{actions}</View>
    </View>
  )
}
