import type { Conversation, InboxDetails } from '@oriel/contract/chat/schemas'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button } from '@/components/common/Button'
import { PersonPickerSheet } from '@/components/common/PersonPickerSheet'
import { Text } from '@/components/common/Text'
import { TextLink } from '@/components/common/TextLink'
import { useInboxMutation } from '@/hooks/chat/inbox'
import { useCurrentUser } from '@/hooks/session'

type Props = { conversation: Conversation; inbox: InboxDetails }

export function AssignmentBar({
  conversation,
  inbox: { assigneeId, assigneeName }
}: Props): ReactNode {
  const { t } = useTranslation()
  const user = useCurrentUser()
  const [isHandingOver, setIsHandingOver] = useState(false)
  const assignment = useInboxMutation('assignConversation', {
    onSuccess: () => setIsHandingOver(false)
  })
  const isOwn = assigneeId === user.id
  const otherAssignee = assigneeName
    ? t('inbox.assignment.colleague', { name: assigneeName })
    : t('inbox.assignment.none')

  function assignTo(nextAssigneeId: string | null): void {
    assignment.mutate({ params: { id: conversation.id }, body: { assigneeId: nextAssigneeId } })
  }

  const takeAction = { label: t('inbox.assignment.take'), onPress: () => assignTo(user.id) }
  const handOverAction = {
    label: t('inbox.assignment.handOver'),
    onPress: () => setIsHandingOver(true)
  }
  return (
    <View className="min-h-11 flex-row flex-wrap content-center items-center gap-4 border-b border-line px-5 py-2">
      <Text variant="small" color="muted" numberOfLines={2} className="shrink grow basis-1/4">
        {isOwn ? t('inbox.assignment.own') : otherAssignee}
      </Text>
      {/* Take turns into Hand over in the same element, which keeps the keyboard focus. */}
      <TextLink {...(isOwn ? handOverAction : takeAction)} />
      {!isOwn && <TextLink {...handOverAction} />}
      {isHandingOver && (
        <PersonPickerSheet
          title={t('inbox.assignment.handOver')}
          filter={{ desk: conversation.desk }}
          onSelect={({ id }) => assignTo(id)}
          onClose={() => setIsHandingOver(false)}
          footer={
            assigneeId && (
              <Button
                variant="secondary"
                label={t('inbox.assignment.release')}
                onPress={() => assignTo(null)}
              />
            )
          }
        />
      )}
    </View>
  )
}
