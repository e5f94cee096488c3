import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button } from '@/components/common/Button'
import { Callout } from '@/components/common/Callout'
import { Card } from '@/components/common/Card'
import { Icon } from '@/components/common/Icon'
import { IconButton } from '@/components/common/IconButton'
import { RowGroup } from '@/components/common/RowGroup'
import { Sheet } from '@/components/common/Sheet'
import { Text } from '@/components/common/Text'
import { ValueRow } from '@/components/common/ValueRow'
import type { IconName } from '@/constants/icons'
import { useIsWideLayout } from '@/hooks/theme'

const METRIC_ICONS = {
  replyTimes: 'chatbubbles-outline',
  requestVolume: 'file-tray-full-outline',
  completionTimes: 'checkmark-done-outline',
  roomUse: 'easel-outline',
  occupancy: 'business-outline',
  arrears: 'receipt-outline'
} satisfies Record<string, IconName>

export type Metric = keyof typeof METRIC_ICONS

type Props = {
  metric: Metric
  /** Null shows the metric's empty state instead of `children`. */
  headline: string | null
  caption: string
  /** Every value of the chart, as its text alternative. */
  figures: { label: string; value: string }[]
  children: ReactNode
}

export function ReportCard({ metric, headline, caption, figures, children }: Props): ReactNode {
  const { t } = useTranslation()
  const isWide = useIsWideLayout()
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const title = t(`reports.${metric}.title`)
  return (
    <Card className={`gap-4 ${isWide ? 'min-w-0 grow basis-[40%] !p-5' : ''}`}>
      <View>
        <View className="-mr-2 -mt-2 min-h-11 flex-row items-center gap-2">
          <Icon name={METRIC_ICONS[metric]} size={18} color="brass" />
          <Text role="heading" aria-level={3} variant="strong" className="flex-1">
            {title}
          </Text>
          {headline !== null && (
            <IconButton
              icon="list-outline"
              color="muted"
              label={t('reports.showFigures', { title })}
              onPress={() => setIsSheetOpen(true)}
            />
          )}
        </View>
        {headline !== null && (
          <>
            <Text variant="title">{headline}</Text>
            <Text variant="small" color="muted">
              {caption}
            </Text>
          </>
        )}
      </View>
      {headline === null ? (
        <View className="min-h-28 grow justify-center rounded-xl bg-soft p-4">
          <Text color="muted" className="text-center">
            {t(`reports.${metric}.empty`)}
          </Text>
        </View>
      ) : (
        children
      )}
      {isSheetOpen && (
        <Sheet title={title} onClose={() => setIsSheetOpen(false)}>
          <Callout
            tone="neutral"
            icon="information-circle-outline"
            text={t(`reports.${metric}.definition`)}
          />
          <RowGroup>
            {figures.map((figure, index) => (
              <View key={index} accessible className="py-2.5">
                <ValueRow {...figure} />
              </View>
            ))}
          </RowGroup>
          <Button
            label={t('common.done')}
            variant="secondary"
            onPress={() => setIsSheetOpen(false)}
          />
        </Sheet>
      )}
    </Card>
  )
}
