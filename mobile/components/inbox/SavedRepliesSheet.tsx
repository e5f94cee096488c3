import type { SavedReply } from '@oriel/contract/chat/schemas'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button } from '@/components/common/Button'
import { EmptyState } from '@/components/common/EmptyState'
import { IconButton } from '@/components/common/IconButton'
import { ListRow } from '@/components/common/ListRow'
import { QueryView } from '@/components/common/QueryView'
import { RowGroup } from '@/components/common/RowGroup'
import { Sheet } from '@/components/common/Sheet'
import { useSavedReplies } from '@/hooks/chat/inbox'
import { createId } from '@/lib/device/createId'

import { SavedReplyEditor } from './SavedReplyEditor'

type Props = { onSelect: (body: string) => void; onClose: () => void }

export function SavedRepliesSheet({ onSelect, onClose }: Props): ReactNode {
  const { t } = useTranslation()
  const [editedReply, setEditedReply] = useState<SavedReply>()
  return (
    <Sheet
      title={t('inbox.savedReplies.title')}
      subtitle={t('inbox.savedReplies.subtitle')}
      onClose={onClose}
      footer={
        <Button
          variant="secondary"
          icon="add"
          label={t('inbox.savedReplies.create')}
          onPress={() => setEditedReply({ id: createId(), title: '', body: '' })}
        />
      }>
      <QueryView query={useSavedReplies()}>
        {(replies) => (
          <RowGroup>
            {replies.map((reply) => (
              <View key={reply.id} className="flex-row items-center">
                <View className="flex-1">
                  <ListRow
                    title={reply.title}
                    subtitle={reply.body}
                    trailing={false}
                    onPress={() => onSelect(reply.body)}
                  />
                </View>
                <IconButton
                  icon="create-outline"
                  color="muted"
                  label={t('inbox.savedReplies.edit', { title: reply.title })}
                  onPress={() => setEditedReply(reply)}
                />
              </View>
            ))}
            {replies.length === 0 && (
              <EmptyState
                icon="bookmark-outline"
                title={t('inbox.savedReplies.emptyTitle')}
                body={t('inbox.savedReplies.emptyBody')}
              />
            )}
          </RowGroup>
        )}
      </QueryView>
      {editedReply && (
        <SavedReplyEditor reply={editedReply} onClose={() => setEditedReply(undefined)} />
      )}
    </Sheet>
  )
}
