import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Icon } from '@/components/common/Icon'
import { Text } from '@/components/common/Text'

type Props = { count: number }

/** The number of people who chose "Affects me too". */
export function ReportCountBadge({ count }: Props): ReactNode {
  const { t } = useTranslation()
  if (count === 0) return null
  return (
    <View
      accessible
      role="img"
      aria-label={t('notices.reports.count', { count })}
      className="h-[22px] flex-row items-center gap-1 rounded-full bg-count px-[7px]">
      <Icon name="hand-left" size={12} color="on-hero" />
      <Text variant="tag" color="on-hero" maxFontSizeMultiplier={1.2}>
        {count}
      </Text>
    </View>
  )
}
