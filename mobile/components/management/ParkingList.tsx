import type { ParkingEntitlement } from '@oriel/contract/office/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { ListRow } from '@/components/common/ListRow'
import { QueryView } from '@/components/common/QueryView'
import { RowGroup } from '@/components/common/RowGroup'
import { Skeleton } from '@/components/common/Skeleton'
import { Text } from '@/components/common/Text'
import { useParking } from '@/hooks/office'
import { getParkingTitle } from '@/lib/management/formats'

type Props = {
  /** Undefined for a tenant's own company. */
  companyId?: string
  onSelect: (parking: ParkingEntitlement) => void
}

export function ParkingList({ companyId, onSelect }: Props): ReactNode {
  const { t } = useTranslation()
  return (
    <QueryView query={useParking(companyId)} skeleton={<Skeleton rowCount={2} />}>
      {(entitlements) => (
        <RowGroup>
          {entitlements.map((parking) => (
            <ListRow
              key={parking.id}
              icon={parking.kind === 'assigned' ? 'car-outline' : 'ticket-outline'}
              title={getParkingTitle(t, parking)}
              subtitle={parking.plate ?? t('management.parking.noPlate')}
              onPress={() => onSelect(parking)}
            />
          ))}
          {entitlements.length === 0 && <Text color="muted">{t('management.parking.empty')}</Text>}
        </RowGroup>
      )}
    </QueryView>
  )
}
