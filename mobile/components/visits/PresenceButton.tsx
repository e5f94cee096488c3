import { getPassState } from '@oriel/contract/visits/rules'
import type { Visit } from '@oriel/contract/visits/schemas'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/Button'
import { ConfirmSheet } from '@/components/common/ConfirmSheet'
import { useNow } from '@/hooks/runtime'
import { useTower } from '@/hooks/tower'
import { useVisitLabels } from '@/hooks/visits/labels'
import { useVisitMutation } from '@/hooks/visits/visits'
import { showSuccessToast } from '@/lib/toast'

type PresenceAction = 'checkIn' | 'checkOut'

type Props = {
  visit: Visit
  action: PresenceAction
  variant?: 'primary' | 'secondary'
  isCompact?: boolean
  onDone?: () => void
}

/** Returns what reception can record next for `visit`, if anything. */
export function getPresenceAction(visit: Visit, today: string): PresenceAction | undefined {
  if (visit.status === 'expected' && visit.date === today) return 'checkIn'
  return visit.status === 'arrived' && !visit.checkedOutAt ? 'checkOut' : undefined
}

function PresenceSheet({
  visit,
  action,
  onDone,
  onClose
}: Props & { onClose: () => void }): ReactNode {
  const { t } = useTranslation()
  const { name, time } = useVisitLabels(visit)
  const passState = getPassState(visit, useNow(), useTower().timeZone)
  const isOutsideWindow = passState === 'early' || passState === 'late'
  const mutation = useVisitMutation(`${action}Visit`, {
    onSuccess() {
      onClose()
      onDone?.()
      showSuccessToast(t(`visits.${action}.done`, { name }))
    }
  })
  return (
    <ConfirmSheet
      title={t(`visits.${action}.title`, { name })}
      body={t(isOutsideWindow ? 'visits.checkIn.outsideWindow' : `visits.${action}.body`, {
        host: visit.hostName,
        time
      })}
      confirmLabel={t(`visits.${action}.action`)}
      isDestructive={false}
      isLoading={mutation.isPending}
      onConfirm={() => mutation.mutate({ params: { id: visit.id } })}
      onClose={onClose}
    />
  )
}

/** Checks a visitor in or out, after a confirmation. */
export function PresenceButton({ variant, isCompact, ...sheetProps }: Props): ReactNode {
  const { t } = useTranslation()
  // A list recycles its rows and a colleague can act first. Either change must close the sheet.
  const target = `${sheetProps.action}:${sheetProps.visit.id}`
  const [confirmingTarget, setConfirmingTarget] = useState<string>()
  return (
    <>
      <Button
        variant={variant}
        isCompact={isCompact}
        label={t(`visits.${sheetProps.action}.action`)}
        onPress={() => setConfirmingTarget(target)}
      />
      {confirmingTarget === target && (
        <PresenceSheet {...sheetProps} onClose={() => setConfirmingTarget(undefined)} />
      )}
    </>
  )
}
