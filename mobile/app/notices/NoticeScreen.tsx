import type { ReactNode } from 'react'

import { SplitView } from '@/components/common/SplitView'
import { NoticeDetail } from '@/components/notices/NoticeDetail'
import { NoticeListPane } from '@/components/notices/NoticeListPane'

type Props = { noticeId: string; view?: string }

export default function NoticeScreen({ noticeId, view }: Props): ReactNode {
  return (
    <SplitView
      primary="detail"
      list={<NoticeListPane view={view} selectedId={noticeId} />}
      detail={<NoticeDetail key={noticeId} noticeId={noticeId} />}
    />
  )
}
