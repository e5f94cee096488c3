import { MEMBER_FACILITIES } from '@oriel/contract/amenities/schemas'
import { decimalTextSchema } from '@oriel/contract/decimals'
import { type MembershipPlan, planInputSchema } from '@oriel/contract/memberships/schemas'
import { type ReactNode, useState } from 'react'
import { Controller } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/Button'
import { Field } from '@/components/common/Field'
import { FormTextField } from '@/components/common/FormTextField'
import { OptionRow } from '@/components/common/OptionRow'
import { RowGroup } from '@/components/common/RowGroup'
import { Sheet } from '@/components/common/Sheet'
import { AMENITY_ICONS } from '@/constants/amenities'
import { useAmenities } from '@/hooks/amenities'
import { useSaveCallbacks, useSchemaForm } from '@/hooks/forms'
import { usePlanMutation } from '@/hooks/memberships'
import { useLocale } from '@/hooks/session'
import { createId } from '@/lib/device/createId'
import { formatDecimalInput } from '@/lib/invoiceText'
import { toggleValues } from '@/lib/toggleValues'

type Props = {
  /** Undefined adds a plan. */
  plan?: MembershipPlan
  onClose: () => void
}

const planFormSchema = planInputSchema.extend({
  monthlyCents: decimalTextSchema.pipe(planInputSchema.shape.monthlyCents)
})

export function PlanSheet({ plan, onClose }: Props): ReactNode {
  const { t } = useTranslation()
  const locale = useLocale()
  const amenities = useAmenities().data ?? []
  const [newId] = useState(createId)
  const form = useSchemaForm(planFormSchema, {
    defaultValues: {
      name: plan?.name ?? '',
      facilities: plan?.facilities ?? ['gym'],
      monthlyCents: plan ? formatDecimalInput(plan.monthlyCents, locale) : ''
    },
    draftKey: `plan.${plan?.id ?? 'new'}`
  })
  const callbacks = useSaveCallbacks(form, onClose)
  const creation = usePlanMutation('createPlan', callbacks)
  const update = usePlanMutation('updatePlan', callbacks)
  const archival = usePlanMutation('setPlanArchived', { onSuccess: onClose })

  const submitForm = form.handleSubmit((body) => {
    if (plan) update.mutate({ params: { id: plan.id }, body })
    else creation.mutate({ body: { ...body, id: newId } })
  })

  return (
    <Sheet
      title={plan?.name ?? t('memberships.plans.newTitle')}
      subtitle={plan && t('memberships.plans.membersKeep')}
      onClose={onClose}
      footer={
        <Button
          label={t('common.save')}
          isLoading={creation.isPending || update.isPending}
          onPress={submitForm}
        />
      }>
      <FormTextField control={form.control} name="name" label={t('memberships.plans.name')} />
      <FormTextField
        control={form.control}
        name="monthlyCents"
        inputMode="decimal"
        icon="logo-euro"
        label={t('memberships.plans.price')}
      />
      <Controller
        control={form.control}
        name="facilities"
        render={({ field: { value, onChange }, fieldState }) => (
          <Field label={t('memberships.includes')} error={fieldState.error?.message}>
            <RowGroup>
              {MEMBER_FACILITIES.map((kind) => (
                <OptionRow
                  key={kind}
                  role="checkbox"
                  icon={AMENITY_ICONS[kind]}
                  title={t(`amenities.names.${kind}`)}
                  subtitle={
                    amenities.some((amenity) => amenity.kind === kind && !amenity.isOffered)
                      ? t('amenities.manage.notOffered')
                      : undefined
                  }
                  isSelected={value.includes(kind)}
                  onPress={() => onChange(toggleValues(value, [kind]))}
                />
              ))}
            </RowGroup>
          </Field>
        )}
      />
      {plan && (
        <Button
          variant={plan.archivedAt ? 'link' : 'destructiveLink'}
          label={t(plan.archivedAt ? 'memberships.plans.restore' : 'memberships.plans.archive')}
          isLoading={archival.isPending}
          onPress={() =>
            archival.mutate({ params: { id: plan.id }, body: { isArchived: !plan.archivedAt } })
          }
        />
      )}
    </Sheet>
  )
}
