import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { AmenityForm } from '@/components/amenities/AmenityForm'
import { ScreenLoader } from '@/components/common/ScreenLoader'
import { useAmenity } from '@/hooks/amenities'

type Props = { kind: string }

export default function EditAmenityScreen({ kind }: Props): ReactNode {
  const { t } = useTranslation()
  return (
    <ScreenLoader title={t('amenities.title')} query={useAmenity(kind)}>
      {(amenity) => <AmenityForm key={amenity.id} amenity={amenity} />}
    </ScreenLoader>
  )
}
