import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Card } from '@/components/common/Card'
import { Text } from '@/components/common/Text'
import { useIsCompactLayout } from '@/hooks/theme'
import { useFormatter } from '@/hooks/tower'

type Props = {
  label: string
  /** Undefined while loading. */
  cents: number | undefined
  detail: string
  badge?: ReactNode
  /** `outline` is for a list's total that stands beside a detail pane's hero card. */
  variant?: keyof typeof TEXT_COLORS
}

const TEXT_COLORS = {
  hero: { amount: 'on-hero', caption: 'on-hero-muted' },
  outline: { amount: 'text', caption: 'muted' }
} as const

const MAX_DISPLAY_LENGTH = 13

export function AmountCard({ label, cents, detail, badge, variant = 'hero' }: Props): ReactNode {
  const formatter = useFormatter()
  const isCompact = useIsCompactLayout()
  const amount = cents === undefined ? '–' : formatter.formatMoney(cents)
  const isLarge = variant === 'hero' && !isCompact && amount.length <= MAX_DISPLAY_LENGTH
  const colors = TEXT_COLORS[variant]
  return (
    <Card variant={variant}>
      <View className="flex-row items-center justify-between gap-3">
        <Text variant="small" color={colors.caption} className="shrink">
          {label}
        </Text>
        {badge}
      </View>
      <Text
        variant={isLarge ? 'display' : 'title'}
        color={colors.amount}
        maxFontSizeMultiplier={1.3}>
        {amount}
      </Text>
      <Text color={colors.caption}>{detail}</Text>
    </Card>
  )
}
