import type { Conversation } from '@oriel/contract/chat/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Chip } from '@/components/common/Chip'
import { useOpenRequestDraft } from '@/hooks/requests/requestForm'
import { getConversationPrefill } from '@/lib/requests/prefill'

type Props = { conversation: Conversation }

export function RequestForTenantChip({ conversation }: Props): ReactNode {
  const { t } = useTranslation()
  const openDraft = useOpenRequestDraft()
  return (
    <Chip
      label={t('requests.chat.makeRequest')}
      onPress={() => openDraft(`chat-${conversation.id}`, getConversationPrefill(conversation))}
    />
  )
}
