import type { Amenity } from '@oriel/contract/amenities/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { AmenityDrawing } from '@/components/amenities/AmenityDrawing'
import { Callout } from '@/components/common/Callout'
import { Columns } from '@/components/common/Columns'
import { ListRow } from '@/components/common/ListRow'
import { QueryView } from '@/components/common/QueryView'
import { RowGroup } from '@/components/common/RowGroup'
import { Screen } from '@/components/common/Screen'
import { Section } from '@/components/common/Section'
import { PlansSection } from '@/components/memberships/PlansSection'
import { useAmenities, useAmenityFormatter } from '@/hooks/amenities'
import { useAppNavigation } from '@/hooks/navigation'
import { useFormatter } from '@/hooks/tower'
import { joinDetails } from '@/lib/text'

export default function ManageAmenitiesScreen(): ReactNode {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const formatter = useFormatter()
  const { formatLevel } = useAmenityFormatter()
  const query = useAmenities()

  function renderRow({ kind, level, hours, isOffered }: Amenity): ReactNode {
    return (
      <ListRow
        key={kind}
        leading={
          <AmenityDrawing
            kind={kind}
            className={`h-11 w-[68px] rounded-xl ${isOffered ? 'opacity-100' : 'opacity-40'}`}
          />
        }
        title={t(`amenities.names.${kind}`)}
        subtitle={
          isOffered
            ? joinDetails(formatter.formatHours(hours), formatLevel(level))
            : t('amenities.manage.notOffered')
        }
        onPress={() => navigation.navigate('EditAmenity', { kind })}
      />
    )
  }

  return (
    <Screen title={t('amenities.manage.title')} width="wide" query={query}>
      {query.data?.every(({ isOffered }) => !isOffered) && (
        <Callout tone="info" icon="information-circle-outline" text={t('amenities.manage.start')} />
      )}
      <Columns
        first={
          <Section title={t('amenities.title')}>
            <QueryView query={query}>
              {(amenities) => <RowGroup>{amenities.map(renderRow)}</RowGroup>}
            </QueryView>
          </Section>
        }
        second={<PlansSection />}
      />
    </Screen>
  )
}
