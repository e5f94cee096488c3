import type { Charge } from '@oriel/contract/invoices/charges'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/Button'
import { Callout } from '@/components/common/Callout'
import { EmptyState } from '@/components/common/EmptyState'
import { QueryView } from '@/components/common/QueryView'
import { RowGroup } from '@/components/common/RowGroup'
import { Screen } from '@/components/common/Screen'
import { Section } from '@/components/common/Section'
import { AmountCard } from '@/components/invoices/AmountCard'
import { ChargeRow } from '@/components/invoices/ChargeRow'
import { ChargeSheet } from '@/components/invoices/ChargeSheet'
import { useBillingAccounts, useCharges } from '@/hooks/invoiceBilling'
import { useAppNavigation } from '@/hooks/navigation'

type Props = { companyId: string; isPane?: boolean }

export default function CompanyChargesScreen({ companyId, isPane }: Props): ReactNode {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const account = useBillingAccounts().data?.find(({ id }) => id === companyId)
  const query = useCharges(companyId)
  const [editor, setEditor] = useState<{ charge?: Charge }>()

  function renderSection(title: string, charges: Charge[]): ReactNode {
    if (charges.length === 0) return null
    return (
      <Section title={title}>
        <RowGroup>
          {charges.map((charge) => (
            <ChargeRow key={charge.id} charge={charge} onEdit={() => setEditor({ charge })} />
          ))}
        </RowGroup>
      </Section>
    )
  }

  function renderCharges(charges: Charge[]): ReactNode {
    if (charges.length === 0) {
      return (
        <EmptyState
          icon="pricetags-outline"
          title={t('invoices.charges.emptyTitle')}
          body={t('invoices.charges.emptyBody')}
        />
      )
    }
    const monthlyCharges = charges.filter(({ kind }) => kind !== 'one_off')
    const oneOffs = charges.filter(({ kind }) => kind === 'one_off')
    return (
      <>
        <AmountCard
          label={t('invoices.charges.subtitle')}
          cents={account?.monthlyNetCents}
          detail={t('invoices.charges.totalHint')}
        />
        {renderSection(t('invoices.charges.monthly'), monthlyCharges)}
        {renderSection(t('invoices.charges.oneOffs'), oneOffs)}
      </>
    )
  }

  return (
    <Screen
      variant={isPane ? 'pane' : 'bar'}
      title={(isPane && account?.name) || t('invoices.charges.title')}
      subtitle={isPane ? undefined : account?.name}
      query={query}
      footer={
        account && (
          <Button label={t('invoices.charges.add')} icon="add" onPress={() => setEditor({})} />
        )
      }>
      {account?.hasBillingDetails === false && (
        <Callout
          text={t('invoices.charges.detailsMissing')}
          action={{
            label: t('invoices.addDetails'),
            onPress: () => navigation.navigate('CompanyForm', { companyId })
          }}
        />
      )}
      <QueryView query={query}>{renderCharges}</QueryView>
      {editor && account && (
        <ChargeSheet
          account={account}
          charge={editor.charge}
          onClose={() => setEditor(undefined)}
        />
      )}
    </Screen>
  )
}
