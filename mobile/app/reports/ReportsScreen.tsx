import {
  DEFAULT_REPORT_PERIOD,
  REPORT_PERIODS,
  type ReportPeriod
} from '@oriel/contract/reports/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Chip } from '@/components/common/Chip'
import { ChipRow } from '@/components/common/ChipRow'
import { QueryView } from '@/components/common/QueryView'
import { Screen } from '@/components/common/Screen'
import { Section } from '@/components/common/Section'
import { Skeleton } from '@/components/common/Skeleton'
import { ArrearsCard } from '@/components/reports/ArrearsCard'
import { OccupancyCard } from '@/components/reports/OccupancyCard'
import { PeriodCards } from '@/components/reports/PeriodCards'
import { useAppNavigation } from '@/hooks/navigation'
import { useReport } from '@/hooks/reports'
import { useIsWideLayout } from '@/hooks/theme'
import { useFormatter } from '@/hooks/tower'

type Props = { period?: ReportPeriod }

export default function ReportsScreen({ period: periodParam }: Props): ReactNode {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const formatter = useFormatter()
  const gridClasses = useIsWideLayout() ? 'flex-row flex-wrap gap-4' : 'gap-3'
  const period = REPORT_PERIODS.find((name) => name === periodParam) ?? DEFAULT_REPORT_PERIOD
  const query = useReport(period)

  const toolbar = (
    <ChipRow>
      {REPORT_PERIODS.map((name) => (
        <Chip
          key={name}
          label={t(`reports.periods.${name}`)}
          isSelected={name === period}
          onPress={() => navigation.setParams({ period: name })}
        />
      ))}
    </ChipRow>
  )

  return (
    <Screen title={t('reports.title')} width="wide" query={query} toolbar={toolbar}>
      <QueryView query={query} skeleton={<Skeleton hasHero />}>
        {(report) => (
          <>
            <Section
              title={`${formatter.formatFullDate(report.startDate)} – ${formatter.formatFullDate(report.endDate)}`}>
              <View className={gridClasses}>
                <PeriodCards key={report.period} report={report} />
              </View>
            </Section>
            <Section
              title={t('reports.asOf', { date: formatter.formatDay(report.endDate, 'inline') })}>
              <View className={gridClasses}>
                <OccupancyCard occupancy={report.occupancy} />
                <ArrearsCard arrears={report.arrears} />
              </View>
            </Section>
          </>
        )}
      </QueryView>
    </Screen>
  )
}
