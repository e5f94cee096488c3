import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { EmptyState } from '@/components/common/EmptyState'
import { SplitView } from '@/components/common/SplitView'
import { UnitListPane } from '@/components/management/UnitListPane'
import { useAppNavigation } from '@/hooks/navigation'
import { useIsWideLayout } from '@/hooks/theme'

import UnitFormScreen from './UnitFormScreen'

type Props = { unitId?: string }

export default function ManageUnitsScreen({ unitId }: Props): ReactNode {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const isWide = useIsWideLayout()

  function openUnit(id: string): void {
    if (isWide) navigation.setParams({ unitId: id })
    else navigation.navigate('UnitForm', { unitId: id })
  }

  return (
    <SplitView
      primary="list"
      list={<UnitListPane selectedId={isWide ? unitId : undefined} onSelect={openUnit} />}
      detail={
        unitId ? (
          <UnitFormScreen
            key={unitId}
            unitId={unitId}
            onClosePane={() => navigation.setParams({ unitId: undefined })}
          />
        ) : (
          <EmptyState
            icon="key-outline"
            title={t('management.units.selectTitle')}
            body={t('management.units.selectBody')}
          />
        )
      }
    />
  )
}
