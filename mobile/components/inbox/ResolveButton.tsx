import type { Conversation } from '@oriel/contract/chat/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/Button'
import { IconButton } from '@/components/common/IconButton'
import { useInboxMutation } from '@/hooks/chat/inbox'
import { useIsCompactLayout } from '@/hooks/theme'

type Props = { conversation: Conversation; isResolved: boolean }

export function ResolveButton({ conversation: { id, lastSeq }, isResolved }: Props): ReactNode {
  const { t } = useTranslation()
  const resolution = useInboxMutation('setConversationResolved')
  const label = t(isResolved ? 'inbox.reopen' : 'inbox.resolve')

  function toggleResolved(): void {
    resolution.mutate({ params: { id }, body: { isResolved: !isResolved, seenSeq: lastSeq } })
  }

  if (useIsCompactLayout()) {
    return (
      <IconButton
        icon={isResolved ? 'arrow-undo-outline' : 'checkmark'}
        isFilled={!isResolved}
        label={label}
        isLoading={resolution.isPending}
        onPress={toggleResolved}
      />
    )
  }
  return (
    <Button
      isCompact
      variant={isResolved ? 'secondary' : 'primary'}
      label={label}
      isLoading={resolution.isPending}
      onPress={toggleResolved}
    />
  )
}
