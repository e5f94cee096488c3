import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { ConfirmSheet } from '@/components/common/ConfirmSheet'
import { IconButton } from '@/components/common/IconButton'
import { useDeleteImport } from '@/hooks/imports'
import { useAppNavigation } from '@/hooks/navigation'

type Props = { importId: string }

export function DiscardButton({ importId }: Props): ReactNode {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const [isConfirming, setIsConfirming] = useState(false)
  const deletion = useDeleteImport(() => navigation.popTo('Imports'))
  return (
    <>
      <IconButton
        icon="trash-outline"
        label={t('imports.discard.action')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('imports.discard.title')}
          body={t('imports.discard.body')}
          confirmLabel={t('imports.discard.action')}
          isLoading={deletion.isPending}
          onConfirm={() => deletion.mutate({ params: { id: importId } })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  )
}
