import { amenityRoutes } from '@oriel/contract/amenities/routes'
import type { Amenity, AmenityKind } from '@oriel/contract/amenities/schemas'
import { useTranslation } from 'react-i18next'

import { findInQuery } from '@/lib/query/findInQuery'

import {
  type ListQuery,
  type RouteMutation,
  type RouteMutationCallbacks,
  useRouteList,
  useRouteMutation
} from './api'
import { useTower } from './tower'

export function useAmenities(): ListQuery<Amenity> {
  return useRouteList(amenityRoutes.listAmenities, {})
}

export function useAmenity(kind: string): ReturnType<typeof findInQuery<Amenity>> {
  return findInQuery(useAmenities(), (amenity) => amenity.kind === kind)
}

export function useUpdateAmenity(
  callbacks: RouteMutationCallbacks<typeof amenityRoutes.updateAmenity>
): RouteMutation<typeof amenityRoutes.updateAmenity> {
  return useRouteMutation(amenityRoutes.updateAmenity, {
    ...callbacks,
    invalidates: [amenityRoutes.listAmenities]
  })
}

type AmenityFormatter = {
  /** `Roof`, `Level 2`, `Ground floor` or `Basement 1` */
  formatLevel: (level: number) => string
  /** `Gym, Sauna` */
  formatNames: (kinds: AmenityKind[]) => string
}

export function useAmenityFormatter(): AmenityFormatter {
  const { t } = useTranslation()
  const { floorCount } = useTower()
  return {
    formatLevel(level) {
      if (level > floorCount) return t('amenities.levels.roof')
      if (level < 0) return t('amenities.levels.basement', { depth: -level })
      return level === 0 ? t('amenities.levels.ground') : t('office.level', { level })
    },
    formatNames: (kinds) => kinds.map((kind) => t(`amenities.names.${kind}`)).join(', ')
  }
}
