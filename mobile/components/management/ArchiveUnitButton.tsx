import type { Unit } from '@oriel/contract/office/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/Button'
import { useManagementMutation } from '@/hooks/management'
import { showSuccessToast } from '@/lib/toast'

type Props = { unit: Unit; onArchived: () => void }

export function ArchiveUnitButton({ unit, onArchived }: Props): ReactNode {
  const { t } = useTranslation()
  const archive = useManagementMutation('archiveUnit', {
    onSuccess() {
      onArchived()
      showSuccessToast(t('management.units.archived', { number: unit.unitNumber }))
    }
  })
  return (
    <Button
      label={t('management.units.archive')}
      variant="destructiveLink"
      icon="archive-outline"
      isLoading={archive.isPending}
      onPress={() => archive.mutate({ params: { id: unit.id } })}
    />
  )
}
