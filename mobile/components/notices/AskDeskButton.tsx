import type { NoticeSummary } from '@oriel/contract/notices/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Card } from '@/components/common/Card'
import { ListRow } from '@/components/common/ListRow'
import { useOpenDeskChat } from '@/hooks/chat/conversations'

type Props = { notice: NoticeSummary }

/** Opens the tenant's conversation with the desk that posted `notice`, with its card attached. */
export function AskDeskButton({ notice: { id, desk } }: Props): ReactNode {
  const { t } = useTranslation()
  const openDeskChat = useOpenDeskChat()
  return (
    <Card className="!py-1">
      <ListRow
        icon="chatbubbles-outline"
        title={t('notices.ask.title', { desk: t(`common.desks.${desk}`) })}
        subtitle={t('notices.ask.subtitle')}
        onPress={() => openDeskChat(desk, { type: 'notice', id })}
      />
    </Card>
  )
}
