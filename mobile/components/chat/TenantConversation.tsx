import type { Conversation } from '@oriel/contract/chat/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Avatar } from '@/components/common/Avatar'
import { EmergencyCallout } from '@/components/common/EmergencyCallout'
import { DESK_ICONS } from '@/constants/icons'
import { useDeskStatus } from '@/hooks/chat/deskStatus'
import { useFormatter } from '@/hooks/tower'

import { ConversationLayout } from './ConversationLayout'
import { MessageComposer } from './MessageComposer'

type Props = { conversation: Conversation; anchorSeq?: number }

export function TenantConversation({ conversation, anchorSeq }: Props): ReactNode {
  const { t } = useTranslation()
  const formatter = useFormatter()
  const { summary, opensAt } = useDeskStatus(conversation.desk)
  const desk = t(`common.desks.${conversation.desk}`)
  return (
    <ConversationLayout
      conversation={conversation}
      anchorSeq={anchorSeq}
      title={desk}
      subtitle={summary}
      leading={<Avatar icon={DESK_ICONS[conversation.desk]} size={40} />}>
      {opensAt && (
        <View className="px-4 pb-2">
          <EmergencyCallout
            tone="neutral"
            icon="moon-outline"
            text={t('chat.desk.outOfHours', {
              desk,
              time: formatter.formatDateTime(opensAt, 'inline')
            })}
          />
        </View>
      )}
      <MessageComposer conversation={conversation} label={t('chat.composer.toDesk', { desk })} />
    </ConversationLayout>
  )
}
