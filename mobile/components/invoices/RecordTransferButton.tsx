import type { InvoiceDetail } from '@oriel/contract/invoices/schemas'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/Button'

import { TransferSheet } from './TransferSheet'

type Props = { invoice: InvoiceDetail; variant: 'primary' | 'secondary' }

export function RecordTransferButton({ invoice, variant }: Props): ReactNode {
  const { t } = useTranslation()
  const [isOpen, setIsOpen] = useState(false)
  return (
    <>
      <Button
        label={t('invoices.transfer.title')}
        icon="swap-horizontal-outline"
        variant={variant}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <TransferSheet invoice={invoice} onClose={() => setIsOpen(false)} />}
    </>
  )
}
