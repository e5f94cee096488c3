import type { Unit } from '@oriel/contract/office/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Card } from '@/components/common/Card'
import { ListRow } from '@/components/common/ListRow'
import { NoUnitState } from '@/components/office/NoUnitState'
import { UnitCard } from '@/components/office/UnitCard'
import { UnitSwitcher } from '@/components/office/UnitSwitcher'
import { UNIT_STATUS_STYLES } from '@/constants/office'
import { useDraft } from '@/hooks/drafts'
import { useAppNavigation } from '@/hooks/navigation'
import { joinDetails } from '@/lib/text'

type Props = { units: Unit[] }

/** The selected unit's card, and a row for each other unit that is not active. */
export function UnitOverview({ units }: Props): ReactNode {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const selection = useDraft<string>('home.unitId')
  const unit = units.find(({ id }) => id === selection.value) ?? units[0]
  if (!unit) return <NoUnitState />

  const openUnit = (unitId: string): void => navigation.navigate('MyOffice', { unitId })
  const flaggedUnits = units.filter(({ id, status }) => id !== unit.id && status !== 'active')
  return (
    <View className="gap-2.5">
      <UnitSwitcher units={units} selectedId={unit.id} onSelect={selection.save} />
      <UnitCard unit={unit} onPress={() => openUnit(unit.id)} />
      {flaggedUnits.map(({ id, unitNumber, status, statusNote }) => (
        <Card key={id} className="!py-1">
          <ListRow
            {...UNIT_STATUS_STYLES[status]}
            title={joinDetails(
              t('office.unit', { number: unitNumber }),
              t(`office.status.${status}`)
            )}
            subtitle={statusNote}
            onPress={() => openUnit(id)}
          />
        </Card>
      ))}
    </View>
  )
}
