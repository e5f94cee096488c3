import type { ImportDetail } from '@oriel/contract/imports/schemas'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/Button'
import { ConfirmSheet } from '@/components/common/ConfirmSheet'
import { useWelcomeMailSending } from '@/hooks/imports'
import { useIsOffline } from '@/hooks/runtime'

type Props = { detail: ImportDetail }

export function WelcomeMailButton({ detail }: Props): ReactNode {
  const { t } = useTranslation()
  const isOffline = useIsOffline()
  const [isConfirming, setIsConfirming] = useState(false)
  const sending = useWelcomeMailSending(() => setIsConfirming(false))
  const label = t('imports.welcome.send', { count: detail.welcomeMails.waitingCount })

  function setSending(isSending: boolean): void {
    sending.mutate({ params: { id: detail.id }, body: { isSending } })
  }

  if (detail.welcomeMails.isSending) {
    return (
      <Button
        label={t('imports.welcome.pause')}
        icon="pause-outline"
        variant="secondary"
        isLoading={sending.isPending}
        disabled={isOffline}
        onPress={() => setSending(false)}
      />
    )
  }
  return (
    <>
      <Button
        label={label}
        icon="mail-outline"
        disabled={isOffline}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={`${label}?`}
          body={t('imports.welcome.confirmBody')}
          confirmLabel={t('imports.welcome.confirm')}
          isDestructive={false}
          isLoading={sending.isPending}
          onConfirm={() => setSending(true)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  )
}
