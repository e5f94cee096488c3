import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { EmptyState } from '@/components/common/EmptyState'
import { QueryView } from '@/components/common/QueryView'
import { Skeleton } from '@/components/common/Skeleton'
import { type InvoiceDocument, useInvoicePdf } from '@/hooks/invoiceDocuments'

import { PdfView } from './PdfView'

type Props = InvoiceDocument & {
  /** Covers the rendered first page, and makes this a preview. */
  overlay?: ReactNode
}

const placeholder = (
  <View className="absolute inset-0 bg-page p-5">
    <Skeleton />
  </View>
)

function RenderedPdf({
  content,
  overlay
}: {
  content: ArrayBuffer
  overlay: ReactNode
}): ReactNode {
  const { t } = useTranslation()
  const [status, setStatus] = useState<'rendering' | 'rendered' | 'failed'>('rendering')
  if (status === 'failed') {
    return (
      <EmptyState
        icon="document-outline"
        title={t('common.states.failed')}
        body={t('invoices.pdf.failed')}
        action={{ label: t('common.retry'), onPress: () => setStatus('rendering') }}
      />
    )
  }
  return (
    <View className="flex-1 bg-soft">
      <PdfView content={content} isPreview={overlay !== undefined} onStatusChange={setStatus} />
      {status === 'rendering' ? placeholder : overlay}
    </View>
  )
}

export function InvoicePdf({ overlay, ...document }: Props): ReactNode {
  const query = useInvoicePdf(document)
  return (
    <QueryView query={query} skeleton={placeholder}>
      {(content) => <RenderedPdf key={query.dataUpdatedAt} content={content} overlay={overlay} />}
    </QueryView>
  )
}
