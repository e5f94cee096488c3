import type { InvoiceDetail } from '@oriel/contract/invoices/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Screen } from '@/components/common/Screen'
import { ScreenLoader } from '@/components/common/ScreenLoader'
import { Skeleton } from '@/components/common/Skeleton'
import { CardPaymentActions } from '@/components/payments/CardPaymentActions'
import { useCardPayment } from '@/hooks/cardPayment'
import { useInvoice, usePayInvoice } from '@/hooks/invoices'
import { useAccessRole } from '@/hooks/session'
import { useIsWideLayout } from '@/hooks/theme'
import { getInvoiceTitle } from '@/lib/invoiceText'

import { DocumentActions } from './DocumentActions'
import { InvoiceSections } from './InvoiceSections'
import { IssueDraftsButton } from './IssueDraftsButton'
import { RecordTransferButton } from './RecordTransferButton'

type Props = { invoiceId: string }

export function InvoicePane({ invoiceId }: Props): ReactNode {
  const { t } = useTranslation()
  const isManagement = useAccessRole() === 'management'
  const isWide = useIsWideLayout()
  const query = useInvoice(invoiceId)
  const payInvoice = usePayInvoice()
  const cardPayment = useCardPayment({
    latestPayment: query.data?.payments.find(({ method }) => method === 'card'),
    startPayment: () => payInvoice.mutateAsync({ params: { id: invoiceId } })
  })
  const screenProps = { variant: isWide ? 'pane' : 'bar', width: 'wide', query } as const

  function renderFooter(invoice: InvoiceDetail): ReactNode {
    if (invoice.status === 'draft') {
      // Beside the run's list, issuing all drafts is the main action.
      return <IssueDraftsButton drafts={[invoice]} variant={isWide ? 'secondary' : 'primary'} />
    }
    if (invoice.balanceCents === 0) return undefined
    if (isManagement) return <RecordTransferButton invoice={invoice} variant="primary" />
    if (!invoice.acceptsCards) return undefined
    return <CardPaymentActions cardPayment={cardPayment} amountCents={invoice.balanceCents} />
  }

  return (
    <ScreenLoader skeleton={<Skeleton hasHero />} {...screenProps} title={t('invoices.invoice')}>
      {(invoice) => (
        <Screen
          {...screenProps}
          title={getInvoiceTitle(t, invoice)}
          subtitle={isManagement ? invoice.companyName : undefined}
          actions={<DocumentActions invoice={invoice} kind="invoice" />}
          footer={renderFooter(invoice)}>
          <InvoiceSections invoice={invoice} />
        </Screen>
      )}
    </ScreenLoader>
  )
}
