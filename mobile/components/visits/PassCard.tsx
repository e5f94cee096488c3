import type { Visit } from '@oriel/contract/visits/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Svg, { Line } from 'react-native-svg'

import { Card } from '@/components/common/Card'
import { CrossFade } from '@/components/common/CrossFade'
import { Text } from '@/components/common/Text'
import { usePalette } from '@/hooks/theme'
import { useFormatter, useTower } from '@/hooks/tower'
import { useVisitLabels, useVisitStatus } from '@/hooks/visits/labels'

import { VisitStatusBadge } from './VisitStatusBadge'

type Props = { visit: Visit; children?: ReactNode }
type FactProps = { label: string; value: string }

function PassFact({ label, value }: FactProps): ReactNode {
  return (
    <View className="grow basis-[45%]">
      <Text variant="caption" color="on-hero-muted">
        {label}
      </Text>
      <Text variant="strong" color="on-hero">
        {value}
      </Text>
    </View>
  )
}

/** `children` stand between the visitor's name and the facts. */
export function PassCard({ visit, children }: Props): ReactNode {
  const { t } = useTranslation()
  const formatter = useFormatter()
  const labels = useVisitLabels(visit)
  return (
    <Card variant="hero" className="gap-5">
      <View>
        <View className="mb-2 flex-row items-center justify-between gap-3">
          <Text variant="small" color="on-hero-muted" className="flex-1">
            {useTower().name}
          </Text>
          <CrossFade value={useVisitStatus(visit)}>
            <VisitStatusBadge visit={visit} />
          </CrossFade>
        </View>
        <Text variant="title" color="on-hero" maxFontSizeMultiplier={1.4}>
          {labels.name}
        </Text>
        {visit.visitorCompany ? <Text color="on-hero-muted">{visit.visitorCompany}</Text> : null}
      </View>
      {children}
      {/* iOS cannot draw a dashed border on one side only. */}
      <Svg width="100%" height={1}>
        <Line
          x1={0}
          x2="100%"
          y1={0.5}
          y2={0.5}
          stroke={usePalette().field}
          strokeDasharray="3 3"
        />
      </Svg>
      <View className="flex-row flex-wrap gap-x-2 gap-y-4">
        <PassFact label={t('common.date')} value={formatter.formatDate(visit.date)} />
        <PassFact label={t('visits.fields.arrival')} value={labels.time} />
        <PassFact label={t('visits.fields.host')} value={labels.host} />
        {visit.plate ? <PassFact label={t('visits.fields.vehicle')} value={visit.plate} /> : null}
      </View>
    </Card>
  )
}
