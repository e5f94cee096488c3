import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/Button'
import { Callout } from '@/components/common/Callout'
import type { ImportUpload } from '@/hooks/imports'
import { useIsOffline } from '@/hooks/runtime'
import { translateError } from '@/lib/i18n'

type Props = { upload: ImportUpload; label: string; variant?: 'primary' | 'secondary' }

/** Opens the file picker, then shows the upload's progress or why the file was refused. */
export function UploadButton({ upload, label, variant }: Props): ReactNode {
  const { t } = useTranslation()
  const isOffline = useIsOffline()
  const { chooseFile, progress, refusal } = upload

  function getLabel(): string {
    if (progress === undefined) return label
    if (progress < 1) return t('imports.upload.sending', { percent: Math.round(progress * 100) })
    return t('imports.upload.checking')
  }

  return (
    <>
      {refusal && <Callout tone="bad" text={translateError(t, refusal)} />}
      <Button
        label={getLabel()}
        icon="cloud-upload-outline"
        variant={variant}
        isLoading={progress !== undefined}
        disabled={isOffline}
        onPress={chooseFile}
      />
    </>
  )
}
