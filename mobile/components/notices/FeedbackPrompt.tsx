import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button } from '@/components/common/Button'
import { ButtonRow } from '@/components/common/ButtonRow'
import { Text } from '@/components/common/Text'
import { useAppNavigation } from '@/hooks/navigation'
import { useSendFeedback } from '@/hooks/notices'
import { showSuccessToast } from '@/lib/toast'

type Props = { noticeId: string; isCompact?: boolean }

/** "Working again?". A negative answer opens the conversation that it was sent to. */
export function FeedbackPrompt({ noticeId, isCompact }: Props): ReactNode {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const feedback = useSendFeedback({
    onSuccess({ conversationId }) {
      if (conversationId) navigation.navigate('Conversation', { conversationId })
      else showSuccessToast(t('notices.feedback.thanks'))
    }
  })
  return (
    <View className="gap-2">
      <Text variant="strong">{t('notices.feedback.question')}</Text>
      <ButtonRow>
        {[false, true].map((isWorking) => (
          <Button
            key={String(isWorking)}
            label={t(isWorking ? 'notices.feedback.working' : 'notices.feedback.broken')}
            variant={isWorking ? 'primary' : 'secondary'}
            isCompact={isCompact}
            disabled={feedback.isPending}
            isLoading={feedback.isPending && feedback.variables.body.isWorking === isWorking}
            onPress={() => feedback.mutate({ params: { id: noticeId }, body: { isWorking } })}
          />
        ))}
      </ButtonRow>
    </View>
  )
}
