import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button } from '@/components/common/Button'
import { UnitCard } from '@/components/office/UnitCard'
import { UnitStatusSheet } from '@/components/office/UnitStatusSheet'
import { TenantRequestsSection } from '@/components/requests/TenantRequestsSection'
import { TenantBookingsSection } from '@/components/rooms/TenantBookingsSection'
import { TenantVisitsSection } from '@/components/visits/TenantVisitsSection'
import { useUnits } from '@/hooks/office'

type Props = { userId: string; companyId: string }

export function TenantDetails({ userId, companyId }: Props): ReactNode {
  const { t } = useTranslation()
  const [editedUnitId, setEditedUnitId] = useState<string>()
  const units = useUnits().data?.filter((unit) => unit.companyId === companyId)
  return (
    <>
      {units?.map((unit) => (
        <View key={unit.id} className="gap-2.5">
          <UnitCard unit={unit} />
          <Button
            isCompact
            variant="secondary"
            label={t('inbox.changeStatus')}
            onPress={() => setEditedUnitId(unit.id)}
          />
          {unit.id === editedUnitId && (
            <UnitStatusSheet unit={unit} onClose={() => setEditedUnitId(undefined)} />
          )}
        </View>
      ))}
      <TenantRequestsSection userId={userId} />
      <TenantBookingsSection userId={userId} />
      <TenantVisitsSection userId={userId} />
    </>
  )
}
