import { useIsWideLayout } from '@/hooks/theme'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Columns } from '@/components/common/Columns'
import { Screen } from '@/components/common/Screen'
import { Section } from '@/components/common/Section'
import { RecentRequestsSection } from '@/components/requests/RecentRequestsSection'
import { RequestTypeGrid } from '@/components/requests/RequestTypeGrid'
import { ScreenMenu } from '@/components/shell/ScreenMenu'
import { DueVisitorsSection } from '@/components/visits/DueVisitorsSection'
import { useCurrentUser } from '@/hooks/session'

function TenantServices(): ReactNode {
  const isWide = useIsWideLayout()
  const menu = <ScreenMenu menu="services" />
  return (
    <Columns
      first={
        <>
          <RequestTypeGrid />
          {isWide && menu}
        </>
      }
      second={
        <>
          <RecentRequestsSection />
          {!isWide && menu}
        </>
      }
    />
  )
}

function StaffServices(): ReactNode {
  const { t } = useTranslation()
  return (
    <Columns
      first={
        <>
          <Section title={t('requests.services.fileForTenant')}>
            <RequestTypeGrid isCompact />
          </Section>
          <ScreenMenu menu="services" />
        </>
      }
      second={<DueVisitorsSection />}
    />
  )
}

export default function ServicesScreen(): ReactNode {
  const { t } = useTranslation()
  const isStaff = useCurrentUser().role === 'staff'
  return (
    <Screen
      variant="tab"
      width="wide"
      title={t('common.tabs.Services')}
      subtitle={isStaff ? undefined : t('requests.services.subtitle')}>
      {isStaff ? <StaffServices /> : <TenantServices />}
    </Screen>
  )
}
