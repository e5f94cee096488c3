import type { ReactNode } from 'react'

import { SplitView } from '@/components/common/SplitView'
import { NoticeDetail } from '@/components/notices/NoticeDetail'
import { NoticeListPane } from '@/components/notices/NoticeListPane'
import { useNotice } from '@/hooks/notices'

type Props = { noticeId: string; view?: string }

export default function NoticeScreen({ noticeId, view }: Props): ReactNode {
  const defaultView = useNotice(noticeId).data?.resolvedAt ? 'resolved' : 'current'
  return (
    <SplitView
      primary="detail"
      list={<NoticeListPane view={view ?? defaultView} selectedId={noticeId} />}
      detail={<NoticeDetail key={noticeId} noticeId={noticeId} />}
    />
  )
}
