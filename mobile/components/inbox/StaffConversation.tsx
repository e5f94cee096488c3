import type { Conversation, InboxDetails, Message } from '@oriel/contract/chat/schemas'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { ConversationLayout } from '@/components/chat/ConversationLayout'
import { Callout } from '@/components/common/Callout'
import { IconButton } from '@/components/common/IconButton'
import { ListRow } from '@/components/common/ListRow'
import { RequestFromMessageRow } from '@/components/requests/RequestFromMessageRow'
import { useAppNavigation } from '@/hooks/navigation'
import { joinDetails } from '@/lib/text'

import { AssignmentBar } from './AssignmentBar'
import { ForwardSheet } from './ForwardSheet'
import { NoteComposer } from './NoteComposer'
import { ResolveButton } from './ResolveButton'
import { StaffComposer } from './StaffComposer'
import { TenantDetails } from './TenantDetails'

type Props = { conversation: Conversation; inbox: InboxDetails; anchorSeq?: number }
type ActionsProps = { conversation: Conversation; message: Message; onDone: () => void }

const THREE_PANE_MIN_WIDTH = 1240

function StaffMessageActions({ conversation, message, onDone }: ActionsProps): ReactNode {
  const { t } = useTranslation()
  const [isForwarding, setIsForwarding] = useState(false)
  return (
    <>
      <ListRow
        icon="arrow-redo-outline"
        title={t('inbox.forward.title')}
        onPress={() => setIsForwarding(true)}
      />
      <RequestFromMessageRow conversation={conversation} message={message} onDone={onDone} />
      {isForwarding && (
        <ForwardSheet conversation={conversation} firstSeq={message.seq} onClose={onDone} />
      )}
    </>
  )
}

export function StaffConversation({ conversation, inbox, anchorSeq }: Props): ReactNode {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const { top } = useSafeAreaInsets()
  const hasDetailsPane = useWindowDimensions().width >= THREE_PANE_MIN_WIDTH
  return (
    <View className="flex-1 flex-row">
      <ConversationLayout
        conversation={conversation}
        anchorSeq={anchorSeq}
        title={inbox.userName}
        subtitle={joinDetails(
          hasDetailsPane && inbox.userRole === 'admin' && t('common.roles.admin'),
          inbox.companyName,
          !hasDetailsPane && inbox.unitNumbers.join(', ')
        )}
        actions={
          <>
            {!hasDetailsPane && (
              <IconButton
                icon="business-outline"
                label={t('inbox.tenantDetails')}
                onPress={() =>
                  navigation.navigate('TenantDetails', { conversationId: conversation.id })
                }
              />
            )}
            <ResolveButton conversation={conversation} isResolved={inbox.isResolved} />
          </>
        }
        topBar={<AssignmentBar conversation={conversation} inbox={inbox} />}
        renderMessageActions={(message, closeSheet) => (
          <StaffMessageActions conversation={conversation} message={message} onDone={closeSheet} />
        )}>
        {inbox.userDeactivatedAt ? (
          <>
            <View className="px-4 pb-2">
              <Callout
                tone="neutral"
                icon="person-remove-outline"
                text={t('inbox.tenantLeft', { name: inbox.userName })}
              />
            </View>
            <NoteComposer conversationId={conversation.id} />
          </>
        ) : (
          <StaffComposer conversation={conversation} inbox={inbox} />
        )}
      </ConversationLayout>
      {hasDetailsPane && (
        <View
          role="complementary"
          aria-label={t('inbox.tenantDetails')}
          className="w-[330px] border-l border-line"
          style={{ paddingTop: top }}>
          <ScrollView contentContainerClassName="gap-4 p-5">
            <TenantDetails userId={conversation.userId} companyId={inbox.companyId} />
          </ScrollView>
        </View>
      )}
    </View>
  )
}
