import { formatIban } from '@oriel/contract/invoices/rules'
import type { InvoiceDetail } from '@oriel/contract/invoices/schemas'
import { setStringAsync } from 'expo-clipboard'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Card } from '@/components/common/Card'
import { IconButton } from '@/components/common/IconButton'
import { Section } from '@/components/common/Section'
import { Text } from '@/components/common/Text'
import { showSuccessToast } from '@/lib/toast'

type Props = { invoice: InvoiceDetail }

function CopyableValue({ label, value }: { label: string; value: string }): ReactNode {
  const { t } = useTranslation()

  async function copyValue(): Promise<void> {
    if (await setStringAsync(value)) showSuccessToast(t('common.copied'))
  }

  if (value === '') return null
  return (
    <View className="flex-row items-center">
      <View className="flex-1">
        <Text variant="small" color="muted">
          {label}
        </Text>
        <Text selectable variant="strong">
          {value}
        </Text>
      </View>
      <IconButton
        icon="copy-outline"
        color="muted"
        label={t('invoices.bank.copy', { label })}
        onPress={() => void copyValue()}
      />
    </View>
  )
}

export function BankDetailsSection({ invoice }: Props): ReactNode {
  const { t } = useTranslation()
  const { legalName, iban, bic } = invoice.bankAccount
  return (
    <Section title={t('invoices.bank.title')}>
      <Card variant="soft" className="gap-2 !pr-1.5">
        <CopyableValue label={t('invoices.bank.holder')} value={legalName} />
        <CopyableValue label={t('invoices.bank.iban')} value={formatIban(iban)} />
        <CopyableValue label={t('invoices.bank.bic')} value={bic} />
        <CopyableValue label={t('invoices.bank.reference')} value={invoice.number} />
      </Card>
    </Section>
  )
}
