import type { ReactNode } from 'react'
import { useWindowDimensions, View } from 'react-native'

import { Card } from '@/components/common/Card'
import { Text } from '@/components/common/Text'
import { SMALL_PHONE_WIDTH } from '@/constants/invoices'
import { useFormatter } from '@/hooks/tower'

type Props = {
  label: string
  /** Undefined while loading. */
  cents: number | undefined
  detail: string
  badge?: ReactNode
}

export function AmountCard({ label, cents, detail, badge }: Props): ReactNode {
  const formatter = useFormatter()
  const amount = cents === undefined ? '–' : formatter.formatMoney(cents)
  const maxDisplayLength = useWindowDimensions().width < SMALL_PHONE_WIDTH ? 10 : 13
  return (
    <Card variant="hero">
      <View className="flex-row items-center justify-between gap-3">
        <Text variant="small" color="on-hero-muted" className="shrink">
          {label}
        </Text>
        {badge}
      </View>
      <Text
        variant={amount.length > maxDisplayLength ? 'title' : 'display'}
        color="on-hero"
        maxFontSizeMultiplier={1.1}>
        {amount}
      </Text>
      <Text color="on-hero-muted">{detail}</Text>
    </Card>
  )
}
