import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { EmptyState } from '@/components/common/EmptyState'
import { SplitView } from '@/components/common/SplitView'
import { NoticeListPane } from '@/components/notices/NoticeListPane'

type Props = { view?: string }

export default function NoticesScreen({ view }: Props): ReactNode {
  const { t } = useTranslation()
  return (
    <SplitView
      primary="list"
      list={<NoticeListPane view={view} />}
      detail={
        <EmptyState
          icon="megaphone-outline"
          title={t('notices.selectTitle')}
          body={t('notices.selectBody')}
        />
      }
    />
  )
}
