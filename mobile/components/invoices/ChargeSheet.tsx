import {
  type BillingAccount,
  type Charge,
  CHARGE_KINDS,
  type ChargeKind,
  validateChargeInput
} from '@oriel/contract/invoices/charges'
import { chargeFormSchema } from '@oriel/contract/invoices/forms'
import { type ReactNode, useState } from 'react'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button } from '@/components/common/Button'
import { Chip } from '@/components/common/Chip'
import { ChipRow } from '@/components/common/ChipRow'
import { ConfirmSheet } from '@/components/common/ConfirmSheet'
import { FormDateField } from '@/components/common/FormDateField'
import { FormTextField } from '@/components/common/FormTextField'
import { Sheet } from '@/components/common/Sheet'
import { useSchemaForm } from '@/hooks/forms'
import { useBillingMutation, useSaveCharge } from '@/hooks/invoiceBilling'
import { useLocale } from '@/hooks/session'
import { useFormatter } from '@/hooks/tower'
import { createId } from '@/lib/device/createId'
import { formatDecimalInput } from '@/lib/invoiceText'

type Props = { account: BillingAccount; charge?: Charge; onClose: () => void }

function DeleteChargeButton({ id, onDeleted }: { id: string; onDeleted: () => void }): ReactNode {
  const { t } = useTranslation()
  const [isOpen, setIsOpen] = useState(false)
  const deletion = useBillingMutation('deleteCharge', { onSuccess: onDeleted })
  return (
    <>
      <Button
        label={t('common.delete')}
        variant="destructiveLink"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ConfirmSheet
          title={t('invoices.charges.deleteTitle')}
          body={t('invoices.charges.deleteBody')}
          confirmLabel={t('common.delete')}
          isLoading={deletion.isPending}
          onConfirm={() => deletion.mutate({ params: { id } })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  )
}

export function ChargeSheet({ account, charge, onClose }: Props): ReactNode {
  const { t } = useTranslation()
  const locale = useLocale()
  const { today } = useFormatter()
  const [id] = useState(createId)
  const vatBasisPoints = charge?.vatBasisPoints ?? account.defaultVatBasisPoints
  const form = useSchemaForm(chargeFormSchema, {
    draftKey: charge ? undefined : `charge:${account.id}`,
    defaultValues: {
      kind: charge?.kind ?? 'rent',
      description: charge?.description ?? t('invoices.charges.kinds.rent'),
      netCents: charge ? formatDecimalInput(charge.netCents, locale) : '',
      vatBasisPoints: formatDecimalInput(vatBasisPoints, locale),
      startDate: charge?.startDate ?? today,
      endDate: charge?.endDate ?? null
    }
  })
  const { control } = form
  const kind = useWatch({ control, name: 'kind' })
  const isOneOff = kind === 'one_off'
  const save = useSaveCharge(charge?.id, {
    onSuccess() {
      form.clearDraft()
      onClose()
    },
    onError: form.showServerErrors
  })

  function getSuggestedDescription(name: ChargeKind): string {
    return name === 'other' || name === 'one_off' ? '' : t(`invoices.charges.kinds.${name}`)
  }

  function changeKind(nextKind: ChargeKind): void {
    if (form.getValues('description') === getSuggestedDescription(kind)) {
      form.setValue('description', getSuggestedDescription(nextKind))
    }
    form.setValue('kind', nextKind)
  }

  const submitForm = form.handleSubmit((input) => {
    if (form.showFieldErrors(validateChargeInput(input))) return
    save.mutate({ ...input, id, companyId: account.id })
  })

  return (
    <Sheet
      title={t(charge ? 'invoices.charges.edit' : 'invoices.charges.add')}
      subtitle={account.name}
      onClose={onClose}
      footer={<Button label={t('common.save')} isLoading={save.isPending} onPress={submitForm} />}>
      {!charge && (
        <ChipRow wraps>
          {CHARGE_KINDS.map((name) => (
            <Chip
              key={name}
              label={t(`invoices.charges.kinds.${name}`)}
              isSelected={name === kind}
              onPress={() => changeKind(name)}
            />
          ))}
        </ChipRow>
      )}
      <FormTextField
        control={control}
        name="description"
        label={t('invoices.charges.description')}
      />
      <View className="flex-row gap-3">
        <View className="flex-1">
          <FormTextField
            control={control}
            name="netCents"
            inputMode="decimal"
            label={t(isOneOff ? 'invoices.charges.netAmount' : 'invoices.charges.monthlyAmount')}
          />
        </View>
        <View className="w-24">
          <FormTextField
            control={control}
            name="vatBasisPoints"
            inputMode="decimal"
            label={t('invoices.charges.vatRate')}
          />
        </View>
      </View>
      <FormDateField
        control={control}
        name="startDate"
        label={t(isOneOff ? 'common.date' : 'invoices.charges.startDate')}
        hint={isOneOff ? undefined : t('invoices.charges.prorationHint')}
      />
      {!isOneOff && (
        <FormDateField
          control={control}
          name="endDate"
          label={t('invoices.charges.endDate')}
          emptyLabel={t('invoices.charges.noEnd')}
        />
      )}
      {charge && <DeleteChargeButton id={charge.id} onDeleted={onClose} />}
    </Sheet>
  )
}
