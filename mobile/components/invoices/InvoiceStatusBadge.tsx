import type { InvoiceStatus } from '@oriel/contract/invoices/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { StatusBadge } from '@/components/common/StatusBadge'
import { INVOICE_STATUS_TONES } from '@/constants/invoices'

type Props = { status: InvoiceStatus }

export function InvoiceStatusBadge({ status }: Props): ReactNode {
  const { t } = useTranslation()
  return <StatusBadge label={t(`invoices.status.${status}`)} tone={INVOICE_STATUS_TONES[status]} />
}
