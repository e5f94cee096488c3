import type { Card, Conversation, InboxDetails } from '@oriel/contract/chat/schemas'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { MessageComposer } from '@/components/chat/MessageComposer'
import { Callout } from '@/components/common/Callout'
import { Chip } from '@/components/common/Chip'
import { ChipRow } from '@/components/common/ChipRow'
import { RequestForTenantChip } from '@/components/requests/RequestForTenantChip'
import { useMessageDraft } from '@/hooks/chat/messageDraft'
import { useMessageWindow } from '@/hooks/chat/messages'
import { useCurrentUser } from '@/hooks/session'
import { getFirstName } from '@/lib/text'

import { CardPickerSheet } from './CardPickerSheet'
import { NoteComposer } from './NoteComposer'
import { SavedRepliesSheet } from './SavedRepliesSheet'

type Props = { conversation: Conversation; inbox: InboxDetails }

export function StaffComposer({ conversation, inbox }: Props): ReactNode {
  const { t } = useTranslation()
  const user = useCurrentUser()
  const [isNoteMode, setIsNoteMode] = useState(false)
  const [openSheet, setOpenSheet] = useState<'savedReplies' | 'cards'>()
  const closeSheet = (): void => setOpenSheet(undefined)
  const { draft, updateDraft } = useMessageDraft(conversation)
  // A colleague's reply that arrived after this draft was begun.
  const unseenReply = useMessageWindow(conversation).query.data?.findLast(
    ({ seq, senderSide, senderId }) =>
      seq > (draft.seenSeq ?? Infinity) && senderSide === 'desk' && senderId !== user.id
  )

  function insertSavedReply(body: string): void {
    updateDraft({ body: draft.body ? `${draft.body}\n${body}` : body })
    closeSheet()
    setIsNoteMode(false)
  }

  function attachCard(card: Card): void {
    updateDraft({ card })
    closeSheet()
  }

  return (
    <>
      <View className="gap-1 px-5 pb-1">
        {unseenReply && !isNoteMode && (
          <Callout
            text={t('inbox.collision', { name: getFirstName(unseenReply.senderName) })}
            action={{
              label: t('inbox.acknowledgeCollision'),
              onPress: () => updateDraft({ seenSeq: unseenReply.seq })
            }}
          />
        )}
        <ChipRow>
          <Chip
            label={t('inbox.reply')}
            isSelected={!isNoteMode}
            onPress={() => setIsNoteMode(false)}
          />
          <Chip
            label={t('inbox.notes.label')}
            isSelected={isNoteMode}
            onPress={() => setIsNoteMode(true)}
          />
          <Chip
            label={t('inbox.savedReplies.title')}
            onPress={() => setOpenSheet('savedReplies')}
          />
          <RequestForTenantChip conversation={conversation} />
        </ChipRow>
      </View>
      {isNoteMode ? (
        <NoteComposer conversationId={conversation.id} />
      ) : (
        <MessageComposer
          conversation={conversation}
          label={t('inbox.replyTo', { name: getFirstName(inbox.userName) })}
          isBlocked={unseenReply !== undefined}
          isCovered={openSheet !== undefined}
          onAttachCard={() => setOpenSheet('cards')}
        />
      )}
      {openSheet === 'savedReplies' && (
        <SavedRepliesSheet onSelect={insertSavedReply} onClose={closeSheet} />
      )}
      {openSheet === 'cards' && (
        <CardPickerSheet
          desk={conversation.desk}
          inbox={inbox}
          onSelect={attachCard}
          onClose={closeSheet}
        />
      )}
    </>
  )
}
