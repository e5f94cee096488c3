import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AmenityAccessCard } from '@/components/amenities/AmenityAccessCard'
import { AmenityActionButton } from '@/components/amenities/AmenityActionButton'
import { AmenityDrawing } from '@/components/amenities/AmenityDrawing'
import { WeekHoursSection } from '@/components/amenities/WeekHoursSection'
import { Columns } from '@/components/common/Columns'
import { FactRow } from '@/components/common/FactRow'
import { OpenNowBadge } from '@/components/common/OpenNowBadge'
import { Screen } from '@/components/common/Screen'
import { ScreenLoader } from '@/components/common/ScreenLoader'
import { Skeleton } from '@/components/common/Skeleton'
import { Text } from '@/components/common/Text'
import { useAmenity, useAmenityFormatter } from '@/hooks/amenities'
import { useCurrentUser } from '@/hooks/session'

type Props = { kind: string }

export default function AmenityScreen({ kind }: Props): ReactNode {
  const { t } = useTranslation()
  const { formatLevel } = useAmenityFormatter()
  const isTenant = useCurrentUser().role !== 'staff'
  const query = useAmenity(kind)
  return (
    <ScreenLoader
      title={t('amenities.title')}
      width="wide"
      query={query}
      skeleton={<Skeleton hasHero />}>
      {(amenity) => (
        <Screen
          title={t(`amenities.names.${amenity.kind}`)}
          width="wide"
          query={query}
          footer={isTenant && <AmenityActionButton amenity={amenity} />}>
          <Columns
            first={
              <>
                <AmenityDrawing kind={amenity.kind} className="aspect-[8/5] rounded-3xl" />
                <View className="flex-row flex-wrap items-center gap-3">
                  <OpenNowBadge hours={amenity.hours} />
                  <FactRow facts={[{ icon: 'layers-outline', text: formatLevel(amenity.level) }]} />
                </View>
                <Text>{amenity.description || t(`amenities.descriptions.${amenity.kind}`)}</Text>
              </>
            }
            second={
              <>
                {isTenant && <AmenityAccessCard amenity={amenity} />}
                <WeekHoursSection hours={amenity.hours} />
              </>
            }
          />
        </Screen>
      )}
    </ScreenLoader>
  )
}
