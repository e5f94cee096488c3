import type { Amenity } from '@oriel/contract/amenities/schemas'
import { isOpenAllDay } from '@oriel/contract/openingHours'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Card } from '@/components/common/Card'
import { ListRow } from '@/components/common/ListRow'
import { useFormatter } from '@/hooks/tower'

import { getAccessType } from './accessType'

type Props = { amenity: Amenity }

export function AmenityAccessCard({ amenity }: Props): ReactNode {
  const { t } = useTranslation()
  const formatter = useFormatter()
  const { hasAccess, accessHours, hours } = amenity
  const accessType = getAccessType(amenity)
  const hasOwnHours =
    accessHours !== null &&
    !isOpenAllDay(accessHours) &&
    (accessHours.opensAt !== hours.opensAt || accessHours.closesAt !== hours.closesAt)
  return (
    <Card className="!py-1.5">
      <ListRow
        icon={hasAccess ? 'checkmark-circle-outline' : 'lock-closed-outline'}
        tone={hasAccess ? 'good' : 'neutral'}
        title={t(`amenities.access.${accessType}.title`)}
        subtitle={
          hasOwnHours
            ? t('amenities.accessHours', { hours: formatter.formatHours(accessHours) })
            : t(`amenities.access.${accessType}.body`)
        }
      />
    </Card>
  )
}
