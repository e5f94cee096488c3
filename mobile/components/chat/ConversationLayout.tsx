import type { Conversation, Message } from '@oriel/contract/chat/schemas'
import { type ReactNode, useState } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { KeyboardAvoidingView } from '@/components/common/keyboard'
import { Screen } from '@/components/common/Screen'
import type { ScreenHeaderProps } from '@/components/common/ScreenHeader'
import { useMessageWindow } from '@/hooks/chat/messages'
import { useTypingLabel } from '@/hooks/chat/typing'
import { useIsWideLayout } from '@/hooks/theme'

import { MessageActionsSheet, type RenderMessageActions } from './MessageActionsSheet'
import { MessageTimeline } from './MessageTimeline'

type Props = ScreenHeaderProps & {
  conversation: Conversation
  anchorSeq?: number
  renderMessageActions?: RenderMessageActions
  /** Fixed above the messages. */
  topBar?: ReactNode
  /** The composer. */
  children: ReactNode
}

export function ConversationLayout({
  conversation,
  anchorSeq,
  renderMessageActions,
  topBar,
  children,
  subtitle,
  ...headerProps
}: Props): ReactNode {
  const { bottom } = useSafeAreaInsets()
  const messageWindow = useMessageWindow(conversation, anchorSeq)
  const [selectedMessage, setSelectedMessage] = useState<Message>()
  return (
    // The keyboard covers the bottom inset, so the inset is subtracted from its height.
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={{ flex: 1 }}>
      <Screen
        {...headerProps}
        variant={useIsWideLayout() ? 'pane' : 'bar'}
        subtitle={useTypingLabel(conversation.id) ?? subtitle}
        query={messageWindow.query}
        width="full"
        hasDivider
        scrolls={false}>
        {topBar}
        <MessageTimeline
          key={anchorSeq}
          conversation={conversation}
          messageWindow={messageWindow}
          anchorSeq={anchorSeq}
          onSelectMessage={setSelectedMessage}
        />
        <View style={{ paddingBottom: bottom }}>{children}</View>
      </Screen>
      {selectedMessage && (
        <MessageActionsSheet
          message={selectedMessage}
          renderActions={renderMessageActions}
          onClose={() => setSelectedMessage(undefined)}
        />
      )}
    </KeyboardAvoidingView>
  )
}
