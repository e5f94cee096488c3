import { codeRequestSchema } from '@oriel/contract/auth/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button } from '@/components/common/Button'
import { Callout } from '@/components/common/Callout'
import { FormTextField } from '@/components/common/FormTextField'
import { Text } from '@/components/common/Text'
import { PasskeySignInButton } from '@/components/passkeys/PasskeySignInButton'
import { useSchemaForm } from '@/hooks/forms'
import { useAppSelector } from '@/hooks/runtime'
import { useRequestCode } from '@/hooks/session'

type Props = { initialEmail: string; onCodeSent: (email: string) => void }

export function EmailForm({ initialEmail, onCodeSent }: Props): ReactNode {
  const { t } = useTranslation()
  const hasExpiredSession = useAppSelector(({ session }) => session.ownerId !== null)
  const form = useSchemaForm(codeRequestSchema, { defaultValues: { email: initialEmail } })
  const codeRequest = useRequestCode(onCodeSent, (message) => form.setError('email', { message }))
  const submitForm = form.handleSubmit(({ email }) => codeRequest.mutate(email))

  return (
    <View className="gap-4">
      <Text role="heading" aria-level={2} variant="heading">
        {t('auth.signIn')}
      </Text>
      {hasExpiredSession && (
        <Callout tone="info" icon="time-outline" text={t('auth.sessionExpired')} />
      )}
      <FormTextField
        control={form.control}
        name="email"
        label={t('auth.email')}
        placeholder={t('auth.emailPlaceholder')}
        icon="mail-outline"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => void submitForm()}
      />
      <View className="gap-2.5">
        <Button label={t('auth.sendCode')} isLoading={codeRequest.isPending} onPress={submitForm} />
        <PasskeySignInButton />
      </View>
      <Text variant="small" color="muted" className="max-w-[300px] self-center pt-1 text-center">
        {t('auth.newHere')}
      </Text>
    </View>
  )
}
