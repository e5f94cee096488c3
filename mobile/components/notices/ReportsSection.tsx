import type { Notice, UnitReports } from '@oriel/contract/notices/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { ListRow } from '@/components/common/ListRow'
import { RowGroup } from '@/components/common/RowGroup'
import { Section } from '@/components/common/Section'
import { Text } from '@/components/common/Text'
import type { IconName } from '@/constants/icons'
import type { Tone } from '@/constants/theme'
import { joinDetails } from '@/lib/text'

import { ReportCountBadge } from './ReportCountBadge'

type Props = { notice: Notice }
type RowProps = { reports: UnitReports }

function getFeedbackStyle(reports: UnitReports): { icon: IconName; tone: Tone } {
  if (reports.brokenCount > 0) return { icon: 'alert-circle-outline', tone: 'bad' }
  if (reports.workingCount > 0) return { icon: 'checkmark-circle-outline', tone: 'good' }
  return { icon: 'hourglass-outline', tone: 'neutral' }
}

function ReportCountRow({ reports }: RowProps): ReactNode {
  const { t } = useTranslation()
  return (
    <ListRow
      icon="business-outline"
      title={t('office.unit', { number: reports.unitNumber })}
      subtitle={reports.companyName}
      trailing={<ReportCountBadge count={reports.reportCount} />}
    />
  )
}

function FeedbackRow({ reports }: RowProps): ReactNode {
  const { t } = useTranslation()
  const { unitNumber, companyName, reportCount, workingCount, brokenCount } = reports
  const unansweredCount = reportCount - workingCount - brokenCount
  return (
    <ListRow
      {...getFeedbackStyle(reports)}
      title={joinDetails(t('office.unit', { number: unitNumber }), companyName)}
      subtitle={joinDetails(
        brokenCount > 0 && t('notices.reports.broken', { total: brokenCount }),
        workingCount > 0 && t('notices.reports.working', { total: workingCount }),
        unansweredCount > 0 && t('notices.reports.unanswered', { total: unansweredCount })
      )}
    />
  )
}

/** For staff: who reported a disruption and, once it is resolved, what they answered. */
export function ReportsSection({ notice }: Props): ReactNode {
  const { t } = useTranslation()
  const Row = notice.resolvedAt ? FeedbackRow : ReportCountRow
  if (!notice.reportCount) {
    return (
      <Section title={t('notices.reports.title')}>
        <Text color="muted">{t('notices.reports.empty')}</Text>
      </Section>
    )
  }
  return (
    <Section title={t('notices.reports.count', { count: notice.reportCount })}>
      <RowGroup>
        {notice.reportsByUnit.map((reports) => (
          <Row key={reports.unitId} reports={reports} />
        ))}
      </RowGroup>
    </Section>
  )
}
