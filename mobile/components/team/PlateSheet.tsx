import { plateInputSchema } from '@oriel/contract/management/schemas'
import type { ParkingEntitlement } from '@oriel/contract/office/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/Button'
import { FormTextField } from '@/components/common/FormTextField'
import { Sheet } from '@/components/common/Sheet'
import { CODE_INPUT_PROPS } from '@/constants/management'
import { useSaveCallbacks, useSchemaForm } from '@/hooks/forms'
import { useManagementMutation } from '@/hooks/management'
import { getParkingTitle } from '@/lib/management/formats'

type Props = { parking: ParkingEntitlement; onClose: () => void }

export function PlateSheet({ parking, onClose }: Props): ReactNode {
  const { t } = useTranslation()
  const { id, plate } = parking
  const form = useSchemaForm(plateInputSchema, {
    defaultValues: { plate },
    draftKey: `plate:${id}`
  })
  const save = useManagementMutation('setParkingPlate', useSaveCallbacks(form, onClose))
  const submitForm = form.handleSubmit((body) => save.mutate({ params: { id }, body }))
  return (
    <Sheet
      title={getParkingTitle(t, parking)}
      onClose={onClose}
      footer={<Button label={t('common.save')} isLoading={save.isPending} onPress={submitForm} />}>
      <FormTextField
        {...CODE_INPUT_PROPS}
        control={form.control}
        name="plate"
        icon="car-outline"
        label={t('management.parking.plate')}
        hint={t('team.company.plateHint')}
        enterKeyHint="done"
        onSubmitEditing={() => void submitForm()}
      />
    </Sheet>
  )
}
