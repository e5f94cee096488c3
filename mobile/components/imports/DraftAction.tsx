import { getImportStage } from '@oriel/contract/imports/rules'
import type { ImportDetail } from '@oriel/contract/imports/schemas'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/Button'
import { ConfirmSheet } from '@/components/common/ConfirmSheet'
import { useApplyImport, useImportUpload } from '@/hooks/imports'
import { useAppNavigation } from '@/hooks/navigation'
import { useIsOffline } from '@/hooks/runtime'
import { formatWriteCounts } from '@/lib/importText'

import { UploadButton } from './UploadButton'

type Props = { draft: ImportDetail; onOpenColumns: () => void }

function ApplyButton({ draft }: Pick<Props, 'draft'>): ReactNode {
  const { t } = useTranslation()
  const isOffline = useIsOffline()
  const [isConfirming, setIsConfirming] = useState(false)
  const applying = useApplyImport()
  const { counts, hash } = draft.preview
  const label = t('imports.apply.open', { count: counts.added + counts.changed })

  function applyImport(): void {
    setIsConfirming(false)
    applying.mutate({ params: { id: draft.id }, body: { previewHash: hash } })
  }

  return (
    <>
      <Button
        label={label}
        isLoading={applying.isPending}
        disabled={isOffline}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={`${label}?`}
          body={t(`imports.kinds.${draft.kind}.confirm`, { counts: formatWriteCounts(t, counts) })}
          confirmLabel={t('imports.apply.confirm')}
          isDestructive={false}
          onConfirm={applyImport}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  )
}

/** The next step of a draft: match its columns, replace its file, or apply it. */
export function DraftAction({ draft, onOpenColumns }: Props): ReactNode {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const upload = useImportUpload({ kind: draft.kind, replacesId: draft.id }, (importId) =>
    navigation.replace('Import', { importId })
  )
  switch (getImportStage(draft)) {
    case 'unmatched':
      return <Button label={t('imports.columns.match')} onPress={onOpenColumns} />
    case 'refused':
      return <UploadButton upload={upload} label={t('imports.upload.corrected')} />
    case 'unchanged':
      return <UploadButton upload={upload} label={t('imports.upload.other')} variant="secondary" />
    default:
      return <ApplyButton draft={draft} />
  }
}
