import type { PlannedChange } from '@oriel/contract/plannedChanges/schemas'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/Button'
import { Callout } from '@/components/common/Callout'
import { useRecipientsLabel, useSelectedUnits } from '@/hooks/office'
import { useCancelPlannedChange } from '@/hooks/plannedChanges'
import { joinDetails } from '@/lib/text'
import { showSuccessToast } from '@/lib/toast'

type Props = { change: PlannedChange }

/** Asks for confirmation in place, because it is the footer of a sheet that closes on success. */
export function CancelChangeButton({ change }: Props): ReactNode {
  const { t } = useTranslation()
  const [isConfirming, setIsConfirming] = useState(false)
  const recipientsLabel = useRecipientsLabel(useSelectedUnits(change.units.map(({ id }) => id)))
  const cancel = useCancelPlannedChange({
    onSuccess: () => showSuccessToast(t('plannedChanges.cancel.done'))
  })
  if (!isConfirming) {
    return (
      <Button
        label={t('plannedChanges.cancel.action')}
        variant="secondary"
        onPress={() => setIsConfirming(true)}
      />
    )
  }
  return (
    <>
      <Callout text={joinDetails(t('plannedChanges.cancel.warning'), recipientsLabel)} />
      <Button
        label={t('plannedChanges.cancel.confirm')}
        variant="destructive"
        isLoading={cancel.isPending}
        onPress={() => cancel.mutate({ params: { id: change.id } })}
      />
      <Button
        label={t('plannedChanges.cancel.keep')}
        variant="secondary"
        onPress={() => setIsConfirming(false)}
      />
    </>
  )
}
