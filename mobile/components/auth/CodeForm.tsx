import { CODE_LIFETIME_MINUTES } from '@oriel/contract/auth/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Text } from '@/components/common/Text'
import { useCodeSignIn } from '@/hooks/session'

import { CodeEntry } from './CodeEntry'

type Props = { email: string; onChangeEmail: () => void }

export function CodeForm({ email, onChangeEmail }: Props): ReactNode {
  const { t } = useTranslation()
  return (
    <View className="gap-4">
      <View className="gap-1">
        <Text role="heading" aria-level={2} variant="heading">
          {t('auth.checkMail')}
        </Text>
        <Text color="muted">{t('auth.codeSent', { email, minutes: CODE_LIFETIME_MINUTES })}</Text>
      </View>
      <CodeEntry
        email={email}
        submitLabel={t('auth.signIn')}
        onSubmit={useCodeSignIn(email)}
        onChangeEmail={onChangeEmail}
      />
    </View>
  )
}
