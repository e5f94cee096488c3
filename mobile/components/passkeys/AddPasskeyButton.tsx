import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { CodeEntry } from '@/components/auth/CodeEntry'
import { Button } from '@/components/common/Button'
import { Sheet } from '@/components/common/Sheet'
import { Text } from '@/components/common/Text'
import { useAddPasskey } from '@/hooks/passkeys'
import { useConfirmCode, useCurrentUser, useRequestCode } from '@/hooks/session'

type Props = { isCompact?: boolean }

/** Adds a passkey. If the session is too old for that, it first asks for a new e-mailed code. */
export function AddPasskeyButton({ isCompact }: Props): ReactNode {
  const { t } = useTranslation()
  const { email } = useCurrentUser()
  const [isCodeSent, setIsCodeSent] = useState(false)
  const confirmCode = useConfirmCode()
  const codeRequest = useRequestCode(() => setIsCodeSent(true))
  const addition = useAddPasskey(() => codeRequest.mutate(email))

  async function continueWithCode(code: string): Promise<void> {
    await confirmCode(code)
    setIsCodeSent(false)
    addition.mutate()
  }

  return (
    <>
      <Button
        label={t('passkeys.add')}
        icon={isCompact ? undefined : 'finger-print-outline'}
        variant={isCompact ? 'secondary' : 'primary'}
        isCompact={isCompact}
        isLoading={addition.isPending || codeRequest.isPending}
        onPress={addition.mutate}
      />
      {isCodeSent && (
        <Sheet title={t('passkeys.confirmTitle')} onClose={() => setIsCodeSent(false)}>
          <Text color="muted">{t('passkeys.confirmBody', { email })}</Text>
          <CodeEntry email={email} submitLabel={t('common.continue')} onSubmit={continueWithCode} />
        </Sheet>
      )}
    </>
  )
}
