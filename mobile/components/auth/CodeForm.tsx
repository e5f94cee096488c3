import { CODE_LENGTH, CODE_LIFETIME_MINUTES } from '@oriel/contract/auth/schemas'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button } from '@/components/common/Button'
import { Text } from '@/components/common/Text'
import { TextField } from '@/components/common/TextField'
import { TextLink } from '@/components/common/TextLink'
import { useRequestCode, useVerifyCode } from '@/hooks/session'
import { showSuccessToast } from '@/lib/toast'

type Props = { email: string; onChangeEmail: () => void }

export function CodeForm({ email, onChangeEmail }: Props): ReactNode {
  const { t } = useTranslation()
  const [code, setCode] = useState('')
  const [errorCode, setErrorCode] = useState<string>()
  const verification = useVerifyCode(email, setErrorCode)
  const codeRequest = useRequestCode(() => {
    handleCodeChange('')
    showSuccessToast(t('auth.codeResent'))
  }, setErrorCode)

  function submitCode(digits: string): void {
    if (digits.length < CODE_LENGTH) setErrorCode('invalid_code')
    else if (!verification.isPending) verification.mutate(digits)
  }

  // A paste can contain spaces or a whole sentence, so the input has no `maxLength`.
  function handleCodeChange(text: string): void {
    const digits = text.replace(/\D/g, '').slice(0, CODE_LENGTH)
    setCode(digits)
    setErrorCode(undefined)
    if (digits.length === CODE_LENGTH && digits !== code) submitCode(digits)
  }

  return (
    <View className="gap-4">
      <View className="gap-1">
        <Text role="heading" aria-level={2} variant="heading">
          {t('auth.checkMail')}
        </Text>
        <Text color="muted">{t('auth.codeSent', { email, minutes: CODE_LIFETIME_MINUTES })}</Text>
      </View>
      <TextField
        label={t('auth.code')}
        icon="keypad-outline"
        value={code}
        error={errorCode}
        onChangeText={handleCodeChange}
        onSubmitEditing={() => submitCode(code)}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
      />
      <Button
        label={t('auth.signIn')}
        isLoading={verification.isPending}
        onPress={() => submitCode(code)}
      />
      <View className="flex-row flex-wrap justify-between gap-6 pt-2">
        <TextLink label={t('auth.changeEmail')} onPress={onChangeEmail} />
        <TextLink label={t('auth.resendCode')} onPress={() => codeRequest.mutate(email)} />
      </View>
    </View>
  )
}
