import type { Unit } from '@oriel/contract/office/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/Button'
import { useManagementMutation } from '@/hooks/management'
import { useAppNavigation } from '@/hooks/navigation'
import { showSuccessToast } from '@/lib/toast'

type Props = { unit: Unit }

export function ArchiveUnitButton({ unit }: Props): ReactNode {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const archive = useManagementMutation('archiveUnit', {
    onSuccess() {
      navigation.goBack()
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
