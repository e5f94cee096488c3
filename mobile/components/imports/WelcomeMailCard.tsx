import { WELCOME_MAILS_PER_MINUTE, type WelcomeMailProgress } from '@oriel/contract/imports/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Card } from '@/components/common/Card'
import { StatusBadge } from '@/components/common/StatusBadge'
import { Text } from '@/components/common/Text'
import { useFormatter } from '@/hooks/tower'

import { ProgressBar } from './ProgressBar'

type Props = { progress: WelcomeMailProgress }

const STATE_TONES = {
  unsent: 'neutral',
  sending: 'info',
  paused: 'warn',
  finishing: 'info',
  sent: 'good'
} as const

function getSendingState(progress: WelcomeMailProgress): keyof typeof STATE_TONES {
  const { isSending, recipientCount, waitingCount, sentCount } = progress
  if (sentCount === recipientCount) return 'sent'
  if (waitingCount === 0) return 'finishing'
  if (isSending) return 'sending'
  return waitingCount === recipientCount ? 'unsent' : 'paused'
}

export function WelcomeMailCard({ progress }: Props): ReactNode {
  const { t } = useTranslation()
  const formatter = useFormatter()
  const { recipientCount, waitingCount, sentCount } = progress
  const state = getSendingState(progress)
  const duration = formatter.formatDuration(Math.ceil(waitingCount / WELCOME_MAILS_PER_MINUTE))
  return (
    <Card className="gap-3">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text role="heading" aria-level={2} variant="section">
          {t('imports.welcome.title')}
        </Text>
        <StatusBadge tone={STATE_TONES[state]} label={t(`imports.welcome.states.${state}.label`)} />
      </View>
      <Text color="muted">
        {t(`imports.welcome.states.${state}.body`, { rate: WELCOME_MAILS_PER_MINUTE, duration })}
      </Text>
      <View className="gap-1.5">
        <Text variant="label">{t('imports.welcome.progress', { sentCount, recipientCount })}</Text>
        <ProgressBar
          label={t('imports.welcome.title')}
          percent={Math.floor((100 * sentCount) / recipientCount)}
        />
      </View>
    </Card>
  )
}
