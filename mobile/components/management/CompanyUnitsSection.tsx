import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/Button'
import { QueryView } from '@/components/common/QueryView'
import { RowGroup } from '@/components/common/RowGroup'
import { Section } from '@/components/common/Section'
import { Sheet } from '@/components/common/Sheet'
import { Skeleton } from '@/components/common/Skeleton'
import { Text } from '@/components/common/Text'
import { useAppNavigation } from '@/hooks/navigation'
import { useUnits } from '@/hooks/office'
import { filterQuery } from '@/lib/search'

import { UnitRow } from './UnitRow'

type Props = { companyId: string }
type ListProps = { companyId: string | null; emptyText: string; onSelect: (id: string) => void }

function UnitList({ companyId, emptyText, onSelect }: ListProps): ReactNode {
  const query = filterQuery(useUnits(), (unit) => unit.companyId === companyId)
  return (
    <QueryView query={query} skeleton={<Skeleton rowCount={1} />}>
      {(units) => (
        <RowGroup>
          {units.map((unit) => (
            <UnitRow key={unit.id} unit={unit} onPress={() => onSelect(unit.id)} />
          ))}
          {units.length === 0 && <Text color="muted">{emptyText}</Text>}
        </RowGroup>
      )}
    </QueryView>
  )
}

export function CompanyUnitsSection({ companyId }: Props): ReactNode {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const [isAssigning, setIsAssigning] = useState(false)

  function openUnitForm(unitId?: string): void {
    setIsAssigning(false)
    navigation.navigate('UnitForm', { unitId, companyId })
  }

  return (
    <Section
      title={t('office.units')}
      action={{ label: t('management.units.assign'), onPress: () => setIsAssigning(true) }}>
      <UnitList
        companyId={companyId}
        emptyText={t('management.units.noneLeased')}
        onSelect={openUnitForm}
      />
      {isAssigning && (
        <Sheet
          title={t('management.units.vacantUnits')}
          onClose={() => setIsAssigning(false)}
          footer={
            <Button
              label={t('management.units.add')}
              variant="secondary"
              icon="add"
              onPress={openUnitForm}
            />
          }>
          <UnitList
            companyId={null}
            emptyText={t('management.units.empty.vacant.body')}
            onSelect={openUnitForm}
          />
        </Sheet>
      )}
    </Section>
  )
}
