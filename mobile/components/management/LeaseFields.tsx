import { getLeaseEnd } from '@oriel/contract/management/rules'
import type { UnitFields } from '@oriel/contract/management/schemas'
import type { Unit } from '@oriel/contract/office/schemas'
import type { ReactNode } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Callout } from '@/components/common/Callout'
import { Chip } from '@/components/common/Chip'
import { ChipRow } from '@/components/common/ChipRow'
import { FormHeading } from '@/components/common/FormScreen'
import type { SchemaForm } from '@/hooks/forms'

import { CompanyField } from './CompanyField'
import { LeaseDateField } from './LeaseDateField'

type Props = { form: SchemaForm<UnitFields, UnitFields>; unit?: Unit }

const LEASE_TERM_YEARS = [1, 3, 5, 10]

function LeaseDates({ form: { control } }: Props): ReactNode {
  const { t } = useTranslation()
  const start = useController({ control, name: 'leaseStart' })
  const end = useController({ control, name: 'leaseEnd' })
  const leaseStart = start.field.value
  return (
    <>
      <LeaseDateField
        label={t('management.lease.start')}
        emptyLabel={t('management.notSet')}
        value={leaseStart}
        onChange={start.field.onChange}
        error={start.fieldState.error?.message}
      />
      <View className="gap-1">
        <LeaseDateField
          label={t('management.lease.end')}
          emptyLabel={t('office.lease.openEnded')}
          value={end.field.value}
          onChange={end.field.onChange}
          error={end.fieldState.error?.message}
        />
        {leaseStart !== null && (
          <ChipRow>
            {LEASE_TERM_YEARS.map((years) => (
              <Chip
                key={years}
                label={t('management.lease.years', { count: years })}
                isSelected={end.field.value === getLeaseEnd(leaseStart, years)}
                onPress={() => end.field.onChange(getLeaseEnd(leaseStart, years))}
              />
            ))}
          </ChipRow>
        )}
      </View>
    </>
  )
}

export function LeaseFields({ form, unit }: Props): ReactNode {
  const { t } = useTranslation()
  const { field, fieldState } = useController({ control: form.control, name: 'companyId' })
  const replacedTenantName = unit?.companyId === field.value ? null : unit?.companyName

  // The dates belong to one tenant's lease.
  function changeTenant(companyId: string | null): void {
    const storedLease = unit?.companyId === companyId ? unit : undefined
    field.onChange(companyId)
    form.setValue('leaseStart', storedLease?.leaseStart ?? null)
    form.setValue('leaseEnd', storedLease?.leaseEnd ?? null)
  }

  return (
    <>
      <FormHeading title={t('management.lease.title')} />
      <CompanyField
        label={t('management.lease.tenant')}
        emptyLabel={t('office.vacant')}
        value={field.value}
        onChange={changeTenant}
        error={fieldState.error?.message}
      />
      {replacedTenantName ? (
        <Callout text={t('management.lease.tenantChange', { name: replacedTenantName })} />
      ) : null}
      {field.value !== null && <LeaseDates form={form} />}
    </>
  )
}
