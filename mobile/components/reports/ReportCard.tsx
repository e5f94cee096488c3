import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Card } from '@/components/common/Card'
import { Icon } from '@/components/common/Icon'
import { IconButton } from '@/components/common/IconButton'
import { Text } from '@/components/common/Text'
import type { IconName } from '@/constants/icons'
import { useIsWideLayout } from '@/hooks/theme'

import { type FigureGroup, FiguresSheet } from './FiguresSheet'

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
  figureGroups: FigureGroup[]
  children: ReactNode
}

export function ReportCard({
  metric,
  headline,
  caption,
  figureGroups,
  children
}: Props): ReactNode {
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
        <FiguresSheet
          title={title}
          definition={t(`reports.${metric}.definition`)}
          groups={figureGroups}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Card>
  )
}
