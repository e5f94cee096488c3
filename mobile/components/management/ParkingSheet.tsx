import { validateParking } from '@oriel/contract/management/rules'
import { parkingFieldsSchema } from '@oriel/contract/management/schemas'
import { PARKING_KINDS, type ParkingEntitlement } from '@oriel/contract/office/schemas'
import { type ReactNode, useState } from 'react'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/Button'
import { ConfirmSheet } from '@/components/common/ConfirmSheet'
import { FormChips } from '@/components/common/FormChips'
import { FormTextField } from '@/components/common/FormTextField'
import { Sheet } from '@/components/common/Sheet'
import { CODE_INPUT_PROPS } from '@/constants/management'
import { useSaveCallbacks, useSchemaForm } from '@/hooks/forms'
import { useManagementMutation } from '@/hooks/management'
import { createId } from '@/lib/device/createId'
import { getParkingTitle } from '@/lib/management/formats'

type Props = { companyId: string; parking?: ParkingEntitlement; onClose: () => void }
type RemoveProps = { parking: ParkingEntitlement; onRemoved: () => void }

function RemoveParkingButton({ parking, onRemoved }: RemoveProps): ReactNode {
  const { t } = useTranslation()
  const [isConfirming, setIsConfirming] = useState(false)
  const remove = useManagementMutation('deleteParking', { onSuccess: onRemoved })
  return (
    <>
      <Button
        label={t('common.remove')}
        variant="destructiveLink"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('management.parking.removeTitle', { name: getParkingTitle(t, parking) })}
          body={t('management.parking.removeBody')}
          confirmLabel={t('common.remove')}
          isLoading={remove.isPending}
          onConfirm={() => remove.mutate({ params: { id: parking.id } })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  )
}

export function ParkingSheet({ companyId, parking, onClose }: Props): ReactNode {
  const { t } = useTranslation()
  const [id] = useState(() => parking?.id ?? createId())
  const form = useSchemaForm(parkingFieldsSchema, {
    defaultValues: parking ?? { kind: 'assigned', bayNumber: null, plate: null },
    draftKey: `parking:${parking?.id ?? companyId}`
  })
  const { control } = form
  const kind = useWatch({ control, name: 'kind' })
  const saveCallbacks = useSaveCallbacks(form, onClose)
  const create = useManagementMutation('createParking', saveCallbacks)
  const update = useManagementMutation('updateParking', saveCallbacks)
  const submitForm = form.handleSubmit((fields) => {
    if (form.showFieldErrors(validateParking(fields))) return
    if (parking) update.mutate({ params: { id }, body: fields })
    else create.mutate({ body: { ...fields, id, companyId } })
  })
  return (
    <Sheet
      title={parking ? getParkingTitle(t, parking) : t('management.parking.add')}
      onClose={onClose}
      footer={
        <Button
          label={t('common.save')}
          isLoading={create.isPending || update.isPending}
          onPress={submitForm}
        />
      }>
      <FormChips
        control={control}
        name="kind"
        label={t('management.parking.kind')}
        options={PARKING_KINDS.map((value) => ({
          value,
          title: t(`management.parking.kinds.${value}`)
        }))}
      />
      {kind === 'assigned' && (
        <FormTextField
          {...CODE_INPUT_PROPS}
          control={control}
          name="bayNumber"
          label={t('management.parking.bayNumber')}
        />
      )}
      <FormTextField
        {...CODE_INPUT_PROPS}
        control={control}
        name="plate"
        label={t('management.parking.plate')}
        hint={t('management.parking.plateHint')}
      />
      {parking && <RemoveParkingButton parking={parking} onRemoved={onClose} />}
    </Sheet>
  )
}
