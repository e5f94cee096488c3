import type { Visit } from '@oriel/contract/visits/schemas'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/Button'
import { ConfirmSheet } from '@/components/common/ConfirmSheet'
import { useVisitMutation } from '@/hooks/visits/visits'
import { showSuccessToast } from '@/lib/toast'

type Props = { visit: Visit; isCompact?: boolean }

export function CancelVisitButton({ visit, isCompact }: Props): ReactNode {
  const { t } = useTranslation()
  const [isConfirming, setIsConfirming] = useState(false)
  const cancel = useVisitMutation('cancelVisit', {
    onSuccess: () => showSuccessToast(t('visits.cancel.done'))
  })
  return (
    <>
      <Button
        variant="destructiveLink"
        isCompact={isCompact}
        label={t('visits.cancel.action')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('visits.cancel.title')}
          body={t(visit.visitorEmail ? 'visits.cancel.bodyWithMail' : 'visits.cancel.body', {
            name: visit.visitorName
          })}
          confirmLabel={t('visits.cancel.action')}
          isLoading={cancel.isPending}
          onConfirm={() => cancel.mutate({ params: { id: visit.id } })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  )
}
