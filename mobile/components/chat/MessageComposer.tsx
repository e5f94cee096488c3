import type { Conversation } from '@oriel/contract/chat/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { IconButton } from '@/components/common/IconButton'
import { Photo } from '@/components/common/Photo'
import { PhotoPicker } from '@/components/common/PhotoPicker'
import { useMessageDraft } from '@/hooks/chat/messageDraft'
import { useTypingSignal } from '@/hooks/chat/typing'

import { ComposerInput } from './ComposerInput'
import { MessageCard } from './MessageCard'

type Props = {
  conversation: Conversation
  label: string
  isBlocked?: boolean
  isCovered?: boolean
  onAttachCard?: () => void
}

export function MessageComposer({
  conversation,
  label,
  isBlocked,
  isCovered,
  onAttachCard
}: Props): ReactNode {
  const { t } = useTranslation()
  const { draft, canSend, updateDraft, sendDraft } = useMessageDraft(conversation)
  const signalTyping = useTypingSignal(conversation.id)

  function handleBodyChange(body: string): void {
    updateDraft({ body })
    if (body !== '') signalTyping()
  }

  return (
    <View className="border-t border-line">
      {draft.card && (
        <View className="flex-row items-center gap-2 pl-4 pr-3 pt-2.5">
          <View className="flex-1">
            <MessageCard card={draft.card} surface="soft" />
          </View>
          <IconButton
            icon="close"
            color="muted"
            label={t('chat.composer.removeCard')}
            onPress={() => updateDraft({ card: undefined })}
          />
        </View>
      )}
      {draft.photo && (
        <View className="flex-row items-center gap-1 px-4 pt-2.5">
          <Photo photo={{ localId: draft.photo.id }} width={72} height={72} />
          <IconButton
            icon="close"
            color="muted"
            label={t('common.photo.remove')}
            onPress={() => updateDraft({ photo: undefined })}
          />
        </View>
      )}
      <ComposerInput
        label={label}
        value={draft.body}
        onChange={handleBodyChange}
        canSend={canSend && !isBlocked}
        onSend={sendDraft}
        isCovered={isCovered}
        leading={
          <View className="flex-row">
            <PhotoPicker onPick={(photo) => updateDraft({ photo })}>
              {(openPicker) => (
                <IconButton
                  icon="image-outline"
                  label={t('common.photo.add')}
                  onPress={openPicker}
                />
              )}
            </PhotoPicker>
            {onAttachCard && (
              <IconButton icon="attach" label={t('inbox.cards.title')} onPress={onAttachCard} />
            )}
          </View>
        }
      />
    </View>
  )
}
