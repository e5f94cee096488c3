import { isApiError } from '@oriel/contract/errors'
import { canTransition, isOpenStatus } from '@oriel/contract/requests/rules'
import { requestErrors, type ServiceRequest } from '@oriel/contract/requests/schemas'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/Button'
import { ConfirmSheet } from '@/components/common/ConfirmSheet'
import { useOpenRequestDraft } from '@/hooks/requests/requestForm'
import { useRequestMutation } from '@/hooks/requests/requests'
import { getRepeatPrefill } from '@/lib/requests/prefill'

type Props = { request: ServiceRequest }

export function OwnerActions({ request }: Props): ReactNode {
  const { t } = useTranslation()
  const openDraft = useOpenRequestDraft()
  const [isConfirming, setIsConfirming] = useState(false)
  const cancellation = useRequestMutation('cancelRequest', {
    onSuccess: () => setIsConfirming(false),
    onError(error) {
      if (isApiError(error, requestErrors.request_not_cancellable)) setIsConfirming(false)
      return false
    }
  })
  return (
    <>
      {canTransition(request.status, 'cancelled', 'creator') && (
        <Button
          variant="destructiveLink"
          label={t('requests.cancel.action')}
          onPress={() => setIsConfirming(true)}
        />
      )}
      {!isOpenStatus(request.status) && (
        <Button
          variant="link"
          icon="repeat-outline"
          label={t('requests.detail.requestAgain')}
          onPress={() => openDraft(`repeat-${request.number}`, getRepeatPrefill(request))}
        />
      )}
      {isConfirming && (
        <ConfirmSheet
          title={t('requests.cancel.title')}
          body={t('requests.cancel.body')}
          confirmLabel={t('requests.cancel.action')}
          isLoading={cancellation.isPending}
          onConfirm={() => cancellation.mutate({ params: { id: request.id } })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  )
}
