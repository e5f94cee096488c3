import type { Amenity } from '@oriel/contract/amenities/schemas'
import { ApiError, commonErrors } from '@oriel/contract/errors'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { ErrorState } from '@/components/common/ErrorState'
import { type QueryState, QueryView } from '@/components/common/QueryView'
import { Screen } from '@/components/common/Screen'
import { Skeleton } from '@/components/common/Skeleton'

type Props = {
  query: QueryState<Amenity[]>
  kind: string
  /** Renders its own `Screen`. */
  children: (amenity: Amenity) => ReactNode
}

/** Finds one amenity in the cached list, with a screen for loading, an error and an unknown kind. */
export function AmenityQueryView({ query, kind, children }: Props): ReactNode {
  const { t } = useTranslation()
  const renderFallback = (state: ReactNode): ReactNode => (
    <Screen title={t('amenities.title')}>{state}</Screen>
  )
  return (
    <QueryView query={query} skeleton={<Skeleton hasHero />} renderFallback={renderFallback}>
      {(amenities) => {
        const amenity = amenities.find((item) => item.kind === kind)
        if (amenity) return children(amenity)
        return renderFallback(<ErrorState error={new ApiError(commonErrors.not_found)} />)
      }}
    </QueryView>
  )
}
