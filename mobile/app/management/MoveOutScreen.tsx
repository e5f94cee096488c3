import { getFinalLeaseEnd } from '@oriel/contract/management/rules'
import type { CompanyDetail } from '@oriel/contract/management/schemas'
import type { Unit } from '@oriel/contract/office/schemas'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/Button'
import { Callout } from '@/components/common/Callout'
import { ConfirmSheet } from '@/components/common/ConfirmSheet'
import { ListRow } from '@/components/common/ListRow'
import { RowGroup } from '@/components/common/RowGroup'
import { Screen } from '@/components/common/Screen'
import { ScreenLoader } from '@/components/common/ScreenLoader'
import { LeaseDateField } from '@/components/management/LeaseDateField'
import { useCompany, useManagementMutation } from '@/hooks/management'
import { useAppNavigation } from '@/hooks/navigation'
import { useUnits } from '@/hooks/office'
import { useFormatter } from '@/hooks/tower'
import { showSuccessToast } from '@/lib/toast'

type Props = { companyId: string }
type FormProps = { company: CompanyDetail; units: Unit[] }

function MoveOutForm({ company, units }: FormProps): ReactNode {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const formatter = useFormatter()
  const [endDate, setEndDate] = useState(() => getFinalLeaseEnd(units, formatter.today))
  const [isConfirming, setIsConfirming] = useState(false)
  const { id, name } = company
  const moveOut = useManagementMutation('moveOutCompany', {
    onSuccess() {
      setIsConfirming(false)
      navigation.goBack()
      showSuccessToast(t('management.moveOut.done', { name }))
    }
  })
  return (
    <Screen
      title={t('management.moveOut.title')}
      subtitle={name}
      footer={
        <Button
          label={t('management.moveOut.submit')}
          variant="destructive"
          onPress={() => setIsConfirming(true)}
        />
      }>
      <Callout text={t('management.moveOut.warning')} />
      <RowGroup>
        {company.peopleCount > 0 && (
          <ListRow
            icon="people-outline"
            title={t('management.moveOut.people', { count: company.peopleCount })}
            subtitle={t('management.moveOut.peopleDetail')}
          />
        )}
        <ListRow
          icon="key-outline"
          title={t('management.moveOut.units')}
          subtitle={company.unitNumbers.map((number) => t('office.unit', { number })).join(', ')}
        />
        <ListRow
          icon="mail-outline"
          tone={company.billingEmail ? 'neutral' : 'warn'}
          title={t('management.moveOut.invoices')}
          subtitle={company.billingEmail ?? t('management.moveOut.noBillingEmail')}
          onPress={() => navigation.navigate('CompanyForm', { companyId: id })}
        />
      </RowGroup>
      <LeaseDateField
        label={t('management.moveOut.endDate')}
        hint={t('management.moveOut.endDateHint')}
        value={endDate}
        onChange={(date) => setEndDate(date ?? endDate)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('management.moveOut.confirmTitle')}
          body={t('management.moveOut.confirmBody', {
            name,
            date: formatter.formatFullDate(endDate)
          })}
          confirmLabel={t('management.moveOut.submit')}
          isLoading={moveOut.isPending}
          onConfirm={() => moveOut.mutate({ params: { id }, body: { endDate } })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  )
}

export default function MoveOutScreen({ companyId }: Props): ReactNode {
  const { t } = useTranslation()
  const title = t('management.moveOut.title')
  const unitsQuery = useUnits()
  return (
    <ScreenLoader title={title} query={useCompany(companyId)}>
      {(company) => (
        <ScreenLoader title={title} query={unitsQuery}>
          {(units) => (
            <MoveOutForm
              company={company}
              units={units.filter((unit) => unit.companyId === companyId)}
            />
          )}
        </ScreenLoader>
      )}
    </ScreenLoader>
  )
}
