import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Columns } from '@/components/common/Columns'
import { Screen } from '@/components/common/Screen'
import { Section } from '@/components/common/Section'
import { RecentRequestsSection } from '@/components/requests/RecentRequestsSection'
import { RequestTypeGrid } from '@/components/requests/RequestTypeGrid'
import { ScreenMenu } from '@/components/shell/ScreenMenu'
import { useCurrentUser } from '@/hooks/session'

export default function ServicesScreen(): ReactNode {
  const { t } = useTranslation()
  const isStaff = useCurrentUser().role === 'staff'
  return (
    <Screen
      variant="tab"
      width="wide"
      title={t('common.tabs.Services')}
      subtitle={isStaff ? undefined : t('requests.services.subtitle')}>
      <Columns
        first={
          isStaff ? (
            <Section title={t('requests.services.fileForTenant')}>
              <RequestTypeGrid isCompact />
            </Section>
          ) : (
            <RequestTypeGrid />
          )
        }
        second={
          <>
            {!isStaff && <RecentRequestsSection />}
            <ScreenMenu menu="services" />
          </>
        }
      />
    </Screen>
  )
}
