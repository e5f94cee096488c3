import {
  canTransition,
  getRemainingStatuses,
  type StaffTargetStatus
} from '@oriel/contract/requests/rules'
import type { RequestDetail } from '@oriel/contract/requests/schemas'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button } from '@/components/common/Button'

import { RequestNoteSheet } from './RequestNoteSheet'
import { RequestStatusSheet } from './RequestStatusSheet'

type Props = { request: RequestDetail }

export function StaffActionBar({ request }: Props): ReactNode {
  const { t } = useTranslation()
  const [targetStatus, setTargetStatus] = useState<StaffTargetStatus>()
  const [isAddingNote, setIsAddingNote] = useState(false)
  const [nextStatus] = getRemainingStatuses(request.status)
  return (
    <>
      <View className="flex-row gap-2">
        <View className="flex-auto">
          <Button
            isCompact={nextStatus !== undefined}
            variant="secondary"
            icon="create-outline"
            label={t('requests.note.add')}
            onPress={() => setIsAddingNote(true)}
          />
        </View>
        {canTransition(request.status, 'rejected', 'staff') && (
          <View className="flex-auto">
            <Button
              isCompact
              variant="secondary"
              label={t('requests.transitions.rejected.action')}
              onPress={() => setTargetStatus('rejected')}
            />
          </View>
        )}
      </View>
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
