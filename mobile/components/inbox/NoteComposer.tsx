import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { ComposerInput } from '@/components/chat/ComposerInput'
import { useInboxMutation } from '@/hooks/chat/inbox'
import { useDraft } from '@/hooks/drafts'
import { createId } from '@/lib/device/createId'

type Props = { conversationId: string }

/** A note has its own draft, so that switching modes cannot send it to the tenant. */
export function NoteComposer({ conversationId }: Props): ReactNode {
  const { t } = useTranslation()
  // Each edit gets a new id, so only a retry of the same text is deduplicated.
  const draft = useDraft<{ id: string; body: string }>(`note.${conversationId}`)
  const note = draft.value
  const creation = useInboxMutation('createStaffNote', {
    onSuccess({ id }) {
      if (id === note?.id) draft.clear()
    }
  })
  return (
    <View className="border-t border-line">
      <ComposerInput
        isNote
        label={t('inbox.notes.placeholder')}
        value={note?.body ?? ''}
        onChange={(body) => draft.save({ id: createId(), body })}
        canSend={Boolean(note?.body.trim()) && !creation.isPending}
        onSend={() => note && creation.mutate({ params: { id: conversationId }, body: note })}
      />
    </View>
  )
}
