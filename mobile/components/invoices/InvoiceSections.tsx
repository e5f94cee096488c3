import type { InvoiceDetail } from '@oriel/contract/invoices/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions } from 'react-native'

import { Button } from '@/components/common/Button'
import { Columns } from '@/components/common/Columns'
import { useOpenDeskChat } from '@/hooks/chat/conversations'
import { useAccessRole } from '@/hooks/session'

import { BankDetailsSection } from './BankDetailsSection'
import { DocumentPreview } from './DocumentPreview'
import { InvoiceOverview } from './InvoiceOverview'
import { LinesSection } from './LinesSection'
import { ManagementLinks } from './ManagementLinks'
import { PaymentsSection } from './PaymentsSection'

type Props = { invoice: InvoiceDetail }

/** From this window width, the pane beside the side rail and the list holds two columns. */
const TWO_COLUMN_MIN_WIDTH = 1280

function AskButton({ invoice }: Props): ReactNode {
  const { t } = useTranslation()
  const openDeskChat = useOpenDeskChat()
  return (
    <Button
      label={t('invoices.detail.ask')}
      icon="chatbubbles-outline"
      variant="secondary"
      onPress={() => openDeskChat('management', { type: 'invoice', id: invoice.id })}
    />
  )
}

export function InvoiceSections({ invoice }: Props): ReactNode {
  const isManagement = useAccessRole() === 'management'
  const hasTwoColumns = useWindowDimensions().width >= TWO_COLUMN_MIN_WIDTH
  const preview = <DocumentPreview invoice={invoice} />
  const links = isManagement ? (
    <ManagementLinks invoice={invoice} />
  ) : (
    <AskButton invoice={invoice} />
  )
  // A transfer during a card payment would pay the invoice twice.
  const isPayable = invoice.balanceCents > 0 && invoice.status !== 'processing'
  const bankDetails = !isManagement && isPayable && <BankDetailsSection invoice={invoice} />
  const sections = (
    <>
      <InvoiceOverview invoice={invoice} />
      {!invoice.acceptsCards && bankDetails}
      <PaymentsSection invoice={invoice} />
      {!hasTwoColumns && preview}
      <LinesSection lines={invoice.lines} />
      {invoice.acceptsCards && bankDetails}
      {!hasTwoColumns && links}
    </>
  )
  if (!hasTwoColumns) return sections
  return (
    <Columns
      first={sections}
      second={
        <>
          {preview}
          {links}
        </>
      }
    />
  )
}
