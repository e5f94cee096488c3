import type { NoticeSummary } from '@oriel/contract/notices/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { CardFrame, type MessageCardProps } from '@/components/chat/CardFrame'
import { QueryView } from '@/components/common/QueryView'
import { useAppNavigation } from '@/hooks/navigation'
import { useNoticeDescription } from '@/hooks/noticeDescription'
import { useNotice } from '@/hooks/notices'

type LoadedCardProps = Pick<MessageCardProps, 'surface'> & { notice: NoticeSummary }

function LoadedCard({ notice, surface }: LoadedCardProps): ReactNode {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const { icon, statusLabel } = useNoticeDescription(notice)
  return (
    <CardFrame
      icon={icon}
      surface={surface}
      isLoading={false}
      content={{
        title: notice.title,
        detail: statusLabel ?? t(`notices.kinds.${notice.kind}`),
        onPress: () => navigation.navigate('Notice', { noticeId: notice.id })
      }}
    />
  )
}

export function NoticeMessageCard({ id, surface }: MessageCardProps): ReactNode {
  const query = useNotice(id)
  return (
    <QueryView
      query={query}
      renderFallback={() => (
        <CardFrame icon="megaphone-outline" surface={surface} isLoading={query.isPending} />
      )}>
      {(notice) => <LoadedCard notice={notice} surface={surface} />}
    </QueryView>
  )
}
