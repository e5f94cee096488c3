import type { ReactNode } from 'react'

import { AmenityForm } from '@/components/amenities/AmenityForm'
import { AmenityQueryView } from '@/components/amenities/AmenityQueryView'
import { useAmenities } from '@/hooks/amenities'

type Props = { kind: string }

export default function EditAmenityScreen({ kind }: Props): ReactNode {
  return (
    <AmenityQueryView query={useAmenities()} kind={kind}>
      {(amenity) => <AmenityForm key={amenity.id} amenity={amenity} />}
    </AmenityQueryView>
  )
}
