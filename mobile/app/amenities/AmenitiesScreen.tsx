import { isMemberFacility } from '@oriel/contract/amenities/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { AmenitySection } from '@/components/amenities/AmenitySection'
import { Button } from '@/components/common/Button'
import { EmptyState } from '@/components/common/EmptyState'
import { QueryView } from '@/components/common/QueryView'
import { Screen } from '@/components/common/Screen'
import { Skeleton } from '@/components/common/Skeleton'
import { TowerTimeNote } from '@/components/common/TowerTimeNote'
import { MembershipLinkCard } from '@/components/memberships/MembershipLinkCard'
import { useAmenities } from '@/hooks/amenities'
import { useAppNavigation } from '@/hooks/navigation'
import { useAccessRole, useCurrentUser } from '@/hooks/session'

export default function AmenitiesScreen(): ReactNode {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const isManager = useAccessRole() === 'management'
  const isTenant = useCurrentUser().role !== 'staff'
  const query = useAmenities()
  const offered = query.data?.filter(({ isOffered }) => isOffered) ?? []
  const openManagement = (): void => navigation.navigate('ManageAmenities')

  return (
    <Screen
      title={t('amenities.title')}
      width="wide"
      query={query}
      actions={
        isManager && (
          <Button isCompact variant="secondary" label={t('common.edit')} onPress={openManagement} />
        )
      }>
      {isTenant && <MembershipLinkCard />}
      <QueryView query={query} skeleton={<Skeleton hasHero />}>
        {() =>
          offered.length === 0 ? (
            <EmptyState
              icon="leaf-outline"
              title={t('amenities.empty.title')}
              body={t(isManager ? 'amenities.empty.managerBody' : 'amenities.empty.body')}
              action={
                isManager
                  ? { label: t('amenities.empty.setUp'), onPress: openManagement }
                  : undefined
              }
            />
          ) : (
            <>
              <AmenitySection
                title={t('amenities.wellness')}
                amenities={offered.filter(({ kind }) => isMemberFacility(kind))}
              />
              <AmenitySection
                title={t('amenities.aroundTower')}
                amenities={offered.filter(({ kind }) => !isMemberFacility(kind))}
              />
              <TowerTimeNote />
            </>
          )
        }
      </QueryView>
    </Screen>
  )
}
