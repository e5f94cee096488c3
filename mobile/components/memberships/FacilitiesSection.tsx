import type { AmenityKind } from '@oriel/contract/amenities/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { ListRow } from '@/components/common/ListRow'
import { OpenNowBadge } from '@/components/common/OpenNowBadge'
import { RowGroup } from '@/components/common/RowGroup'
import { Section } from '@/components/common/Section'
import { AMENITY_ICONS } from '@/constants/amenities'
import { useAmenities } from '@/hooks/amenities'
import { useFormatter } from '@/hooks/tower'

type Props = { facilities: AmenityKind[] }

export function FacilitiesSection({ facilities }: Props): ReactNode {
  const { t } = useTranslation()
  const formatter = useFormatter()
  const included = useAmenities().data?.filter(({ kind }) => facilities.includes(kind))
  if (!included?.length) return null
  return (
    <Section title={t('memberships.inYourPlan')}>
      <RowGroup>
        {included.map(({ kind, hours }) => (
          <ListRow
            key={kind}
            icon={AMENITY_ICONS[kind]}
            title={t(`amenities.names.${kind}`)}
            subtitle={formatter.formatHours(hours)}
            trailing={<OpenNowBadge hours={hours} />}
          />
        ))}
      </RowGroup>
    </Section>
  )
}
