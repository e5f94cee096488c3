import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { useUnitNotices } from '@/hooks/notices'

import { NoticeRows } from './NoticeRows'
import { NoticeSectionFrame } from './NoticeSectionFrame'

type Props = { unitId: string }

/** The works and announcements that cover a unit. Renders nothing if there are none. */
export function UnitNoticesSection({ unitId }: Props): ReactNode {
  const { t } = useTranslation()
  const notices = useUnitNotices(unitId).filter(({ kind }) => kind !== 'disruption')
  if (notices.length === 0) return null
  return (
    <NoticeSectionFrame title={t('notices.fromBuilding')}>
      <NoticeRows notices={notices} />
    </NoticeSectionFrame>
  )
}
