import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { IconButton } from '@/components/common/IconButton'
import { type InvoiceDocument, useDocumentActions } from '@/hooks/invoiceDocuments'
import { canShareDocuments } from '@/lib/device/documents'

export function DocumentActions(document: InvoiceDocument): ReactNode {
  const { t } = useTranslation()
  const { isReady, download, share } = useDocumentActions(document)
  return (
    <>
      <IconButton
        icon="download-outline"
        label={t('invoices.pdf.download')}
        disabled={!isReady}
        onPress={download}
      />
      {canShareDocuments() && (
        <IconButton
          icon="share-outline"
          label={t('invoices.pdf.share')}
          disabled={!isReady}
          onPress={share}
        />
      )}
    </>
  )
}
