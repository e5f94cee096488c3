import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/Button'
import { VirtualList } from '@/components/common/VirtualList'
import { useArchivedUnits, useManagementMutation } from '@/hooks/management'
import { filterQuery, matchesSearch } from '@/lib/search'
import { showSuccessToast } from '@/lib/toast'

import { UnitRow } from './UnitRow'

type Props = { searchText: string; empty: ReactElement }

export function ArchivedUnitList({ searchText, empty }: Props): ReactNode {
  const { t } = useTranslation()
  const units = filterQuery(useArchivedUnits(), ({ unitNumber }) =>
    matchesSearch([unitNumber], searchText)
  )
  const restore = useManagementMutation('restoreUnit', {
    onSuccess: () => showSuccessToast(t('management.units.restored'))
  })
  return (
    <VirtualList
      query={units}
      empty={empty}
      renderItem={(unit) => (
        <UnitRow
          unit={unit}
          trailing={
            <Button
              isCompact
              variant="secondary"
              label={t('management.units.restore')}
              disabled={restore.isPending}
              onPress={() => restore.mutate({ params: { id: unit.id } })}
            />
          }
        />
      )}
    />
  )
}
