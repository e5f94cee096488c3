import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { QueryView } from '@/components/common/QueryView'
import { Skeleton } from '@/components/common/Skeleton'
import { useNotices } from '@/hooks/notices'

import { NoticeRows } from './NoticeRows'
import { NoticeSectionFrame } from './NoticeSectionFrame'
import { PostNoticeButton } from './PostNoticeButton'

export function StaffNoticesSection(): ReactNode {
  const { t } = useTranslation()
  return (
    <NoticeSectionFrame title={t('notices.title')}>
      <QueryView query={useNotices('current')} skeleton={<Skeleton rowCount={2} />}>
        {(notices) => <NoticeRows notices={notices} />}
      </QueryView>
      <PostNoticeButton variant="secondary" />
    </NoticeSectionFrame>
  )
}
