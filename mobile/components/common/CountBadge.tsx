import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Text } from './Text'

type Props = { count: number }

const MAX_DISPLAYED_COUNT = 99

export function CountBadge({ count }: Props): ReactNode {
  const { t } = useTranslation()
  if (count === 0) return null
  return (
    <View
      accessible
      role="img"
      aria-label={t('common.unread', { count })}
      className="h-[19px] min-w-[19px] items-center justify-center rounded-full bg-count px-[5px]">
      <Text variant="tag" color="on-hero" maxFontSizeMultiplier={1}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  )
}
