import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/Button'
import { usePasskeySignIn } from '@/hooks/passkeys'
import { arePasskeysSupported } from '@/lib/device/deviceInfo'

export function PasskeySignInButton(): ReactNode {
  const { t } = useTranslation()
  const signIn = usePasskeySignIn()
  if (!arePasskeysSupported()) return null
  return (
    <Button
      variant="secondary"
      icon="finger-print-outline"
      label={t('passkeys.signIn')}
      isLoading={signIn.isPending}
      onPress={signIn.mutate}
    />
  )
}
