import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/Button'
import { ConfirmSheet } from '@/components/common/ConfirmSheet'
import { useAppSelector, useRuntime } from '@/hooks/runtime'

export function SignOutButton(): ReactNode {
  const { t } = useTranslation()
  const { session } = useRuntime()
  const unsentCount = useAppSelector(({ outbox }) => outbox.length)
  const [isConfirming, setIsConfirming] = useState(false)
  return (
    <>
      <Button
        label={t('more.signOut')}
        icon="log-out-outline"
        variant="secondary"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('more.signOutTitle')}
          body={
            unsentCount > 0
              ? t('more.signOutUnsent', { count: unsentCount })
              : t('more.signOutBody')
          }
          confirmLabel={t('more.signOut')}
          onConfirm={() => session.signOut()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  )
}
