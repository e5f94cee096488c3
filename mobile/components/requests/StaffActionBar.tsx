import {
  canTransition,
  getRemainingStatuses,
  type StaffTargetStatus
} from '@oriel/contract/requests/rules'
import type { RequestDetail } from '@oriel/contract/requests/schemas'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/Button'
import { ButtonRow } from '@/components/common/ButtonRow'

import { RequestNoteSheet } from './RequestNoteSheet'
import { RequestStatusSheet } from './RequestStatusSheet'

type Props = { request: RequestDetail }

export function StaffActionBar({ request }: Props): ReactNode {
  const { t } = useTranslation()
  const [targetStatus, setTargetStatus] = useState<StaffTargetStatus>()
  const [isAddingNote, setIsAddingNote] = useState(false)
  const [nextStatus] = getRemainingStatuses(request.status)
  const canReject = canTransition(request.status, 'rejected', 'staff')
  const noteButton = (
    <Button
      isCompact={canReject}
      variant="secondary"
      icon="create-outline"
      label={t('requests.note.add')}
      onPress={() => setIsAddingNote(true)}
    />
  )
  return (
    <>
      {canReject ? (
        <ButtonRow>
          {noteButton}
          <Button
            isCompact
            variant="secondary"
            icon="close-circle-outline"
            label={t('requests.transitions.rejected.action')}
            onPress={() => setTargetStatus('rejected')}
          />
        </ButtonRow>
      ) : (
        noteButton
      )}
      {nextStatus && (
        <Button
          label={t(`requests.transitions.${nextStatus}.action`)}
          onPress={() => setTargetStatus(nextStatus)}
        />
      )}
      {targetStatus && (
        <RequestStatusSheet
          request={request}
          status={targetStatus}
          onClose={() => setTargetStatus(undefined)}
        />
      )}
      {isAddingNote && (
        <RequestNoteSheet request={request} onClose={() => setIsAddingNote(false)} />
      )}
    </>
  )
}
