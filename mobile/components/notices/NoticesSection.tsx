import type { NoticeSummary } from '@oriel/contract/notices/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { QueryView } from '@/components/common/QueryView'
import { Skeleton } from '@/components/common/Skeleton'
import { UpcomingChangesSection } from '@/components/plannedChanges/UpcomingChangesSection'
import { useNotices } from '@/hooks/notices'
import { useUnits } from '@/hooks/office'

import { DisruptionCard } from './DisruptionCard'
import { NoticeRows } from './NoticeRows'
import { NoticeSectionFrame } from './NoticeSectionFrame'

function CurrentNotices({ notices }: { notices: NoticeSummary[] }): ReactNode {
  const openNotices = notices.filter(({ resolvedAt }) => resolvedAt === null)
  const awaitingFeedback = notices.filter(({ resolvedAt }) => resolvedAt !== null)
  return (
    <>
      {awaitingFeedback.map((notice) => (
        <DisruptionCard key={notice.id} notice={notice} />
      ))}
      {(openNotices.length > 0 || notices.length === 0) && <NoticeRows notices={openNotices} />}
    </>
  )
}

/** On a tenant's Home: the current notices and the planned changes of all the company's units. */
export function NoticesSection(): ReactNode {
  const { t } = useTranslation()
  const { data: units = [] } = useUnits()
  return (
    <>
      <NoticeSectionFrame title={t('notices.fromBuilding')}>
        <QueryView query={useNotices('current')} skeleton={<Skeleton rowCount={1} />}>
          {(notices) => <CurrentNotices notices={notices} />}
        </QueryView>
      </NoticeSectionFrame>
      <UpcomingChangesSection unitIds={units.map(({ id }) => id)} />
    </>
  )
}
