import type { Conversation, Message } from '@oriel/contract/chat/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { ListRow } from '@/components/common/ListRow'
import { useOpenRequestDraft } from '@/hooks/requests/requestForm'
import { getMessagePrefill } from '@/lib/requests/prefill'

type Props = { conversation: Conversation; message: Message; onDone: () => void }

export function RequestFromMessageRow({ conversation, message, onDone }: Props): ReactNode {
  const { t } = useTranslation()
  const openDraft = useOpenRequestDraft()

  function openForm(): void {
    onDone()
    openDraft(`message-${message.id}`, getMessagePrefill(conversation, message))
  }

  return (
    <ListRow icon="construct-outline" title={t('requests.chat.fromMessage')} onPress={openForm} />
  )
}
