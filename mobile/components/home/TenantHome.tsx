import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Columns } from '@/components/common/Columns'
import { QueryView } from '@/components/common/QueryView'
import { Screen } from '@/components/common/Screen'
import { Skeleton } from '@/components/common/Skeleton'
import { TowerTimeNote } from '@/components/common/TowerTimeNote'
import { UnpaidInvoicesTile } from '@/components/invoices/UnpaidInvoicesTile'
import { NoticesSection } from '@/components/notices/NoticesSection'
import { NotificationBell } from '@/components/notifications/NotificationBell'
import { PasskeyOffer } from '@/components/passkeys/PasskeyOffer'
import { OpenRequestsTile } from '@/components/requests/OpenRequestsTile'
import { NextBookingSection } from '@/components/rooms/NextBookingSection'
import { useMembershipOverview } from '@/hooks/memberships'
import { useAccessEntitlements, useParking, useUnits } from '@/hooks/office'
import { useNow } from '@/hooks/runtime'
import { useCurrentUser } from '@/hooks/session'
import { useFormatter, useTower } from '@/hooks/tower'
import { getFirstName, joinDetails } from '@/lib/text'

import { Shortcuts } from './Shortcuts'
import { UnitOverview } from './UnitOverview'

function getGreetingKey(time: string): 'morning' | 'afternoon' | 'evening' {
  if (time < '12:00') return 'morning'
  return time < '18:00' ? 'afternoon' : 'evening'
}

export function TenantHome(): ReactNode {
  const { t } = useTranslation()
  const formatter = useFormatter()
  const units = useUnits()
  const greetingKey = getGreetingKey(formatter.formatTime(useNow()))
  // Loaded here, so that My Office and the gym pass open from the cache.
  useParking()
  useAccessEntitlements()
  useMembershipOverview()
  return (
    <Screen
      variant="tab"
      eyebrow={joinDetails(useTower().name, formatter.formatDate(formatter.today))}
      title={t(`home.greeting.${greetingKey}`, { name: getFirstName(useCurrentUser().name) })}
      width="wide"
      actions={<NotificationBell />}
      query={units}>
      <Columns
        first={
          <>
            <QueryView query={units} skeleton={<Skeleton hasHero rowCount={0} />}>
              {(items) => <UnitOverview units={items} />}
            </QueryView>
            <Shortcuts />
            <NextBookingSection />
          </>
        }
        second={
          <>
            <View className="flex-row flex-wrap gap-2.5">
              <OpenRequestsTile />
              <UnpaidInvoicesTile />
            </View>
            <PasskeyOffer />
            <NoticesSection />
          </>
        }
      />
      <TowerTimeNote />
    </Screen>
  )
}
