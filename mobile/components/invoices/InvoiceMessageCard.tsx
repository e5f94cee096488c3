import { INVOICE_READER_ROLES } from '@oriel/contract/invoices/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { CardFrame, type MessageCardProps } from '@/components/chat/CardFrame'
import { useInvoice } from '@/hooks/invoices'
import { useAppNavigation } from '@/hooks/navigation'
import { useAccessRole } from '@/hooks/session'

export function InvoiceMessageCard({ id, surface }: MessageCardProps): ReactNode {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const accessRole = useAccessRole()
  const canRead = INVOICE_READER_ROLES.some((role) => role === accessRole)
  const { data, isLoading } = useInvoice(id, canRead)
  const invoice = canRead ? data : undefined
  return (
    <CardFrame
      icon="document-text-outline"
      surface={surface}
      isLoading={isLoading}
      content={
        invoice && {
          title: t('invoices.invoiceNumber', { number: invoice.number }),
          detail: t(`invoices.status.${invoice.status}`),
          onPress: () => navigation.navigate('Invoice', { invoiceId: id })
        }
      }
    />
  )
}
