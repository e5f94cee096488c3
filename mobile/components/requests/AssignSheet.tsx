import { isApiError } from '@oriel/contract/errors'
import { requestErrors, type ServiceRequest } from '@oriel/contract/requests/schemas'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/Button'
import { PersonPickerSheet } from '@/components/common/PersonPickerSheet'
import { useRequestMutation } from '@/hooks/requests/requests'
import { useCurrentUser } from '@/hooks/session'

type Props = { request: ServiceRequest; onClose: () => void }

export function AssignSheet({ request, onClose }: Props): ReactNode {
  const { t } = useTranslation()
  const user = useCurrentUser()
  const [expectedVersion] = useState(request.version)
  const assignment = useRequestMutation('assignRequest', {
    onSuccess: onClose,
    onError(error) {
      if (isApiError(error, requestErrors.request_conflict)) onClose()
      return false
    }
  })

  function assignTo(assigneeId: string | null): void {
    assignment.mutate({ params: { id: request.id }, body: { assigneeId, expectedVersion } })
  }

  return (
    <PersonPickerSheet
      title={t('requests.assignee.assign')}
      filter={{ group: 'staff' }}
      onSelect={({ id }) => assignTo(id)}
      onClose={onClose}
      footer={
        <>
          {request.assigneeId !== user.id && (
            <Button label={t('requests.assignee.assignSelf')} onPress={() => assignTo(user.id)} />
          )}
          {request.assigneeId && (
            <Button
              variant="secondary"
              label={t('requests.assignee.unassign')}
              onPress={() => assignTo(null)}
            />
          )}
        </>
      }
    />
  )
}
