import { CODE_LENGTH } from '@oriel/contract/auth/schemas'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button } from '@/components/common/Button'
import { TextField } from '@/components/common/TextField'
import { TextLink } from '@/components/common/TextLink'
import { useRequestCode, useSubmitCode } from '@/hooks/session'
import { showSuccessToast } from '@/lib/toast'

type Props = {
  email: string
  submitLabel: string
  /** A refusal is shown under the field. */
  onSubmit: (code: string) => Promise<void>
  onChangeEmail?: () => void
}

/** The field for a code that was e-mailed to `email`. It submits as soon as the code is complete. */
export function CodeEntry({ email, submitLabel, onSubmit, onChangeEmail }: Props): ReactNode {
  const { t } = useTranslation()
  const [code, setCode] = useState('')
  const [errorCode, setErrorCode] = useState<string>()
  const submission = useSubmitCode(onSubmit, setErrorCode)
  const codeRequest = useRequestCode(() => {
    handleCodeChange('')
    showSuccessToast(t('auth.codeResent'))
  }, setErrorCode)

  function submitCode(digits: string): void {
    if (digits.length < CODE_LENGTH) setErrorCode('invalid_code')
    else if (!submission.isPending) submission.mutate(digits)
  }

  // A paste can contain spaces or a whole sentence, so the input has no `maxLength`.
  function handleCodeChange(text: string): void {
    const digits = text.replace(/\D/g, '').slice(0, CODE_LENGTH)
    setCode(digits)
    setErrorCode(undefined)
    if (digits.length === CODE_LENGTH && digits !== code) submitCode(digits)
  }

  return (
    <>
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
        label={submitLabel}
        isLoading={submission.isPending}
        onPress={() => submitCode(code)}
      />
      <View className="flex-row flex-wrap justify-between gap-6 pt-2">
        {onChangeEmail && <TextLink label={t('auth.changeEmail')} onPress={onChangeEmail} />}
        <TextLink label={t('auth.resendCode')} onPress={() => codeRequest.mutate(email)} />
      </View>
    </>
  )
}
