import type { Conversation } from '@oriel/contract/chat/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/Button'
import { useInboxMutation } from '@/hooks/chat/inbox'

type Props = { conversation: Conversation; isResolved: boolean }

export function ResolveButton({ conversation: { id, lastSeq }, isResolved }: Props): ReactNode {
  const { t } = useTranslation()
  const resolution = useInboxMutation('setConversationResolved')
  return (
    <Button
      isCompact
      variant={isResolved ? 'secondary' : 'primary'}
      label={t(isResolved ? 'inbox.reopen' : 'inbox.resolve')}
      isLoading={resolution.isPending}
      onPress={() =>
        resolution.mutate({ params: { id }, body: { isResolved: !isResolved, seenSeq: lastSeq } })
      }
    />
  )
}
