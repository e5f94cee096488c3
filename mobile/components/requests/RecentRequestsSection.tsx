import { useIsWideLayout } from '@/hooks/theme'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { QueryView } from '@/components/common/QueryView'
import { RowGroup } from '@/components/common/RowGroup'
import { Section } from '@/components/common/Section'
import { Skeleton } from '@/components/common/Skeleton'
import { Text } from '@/components/common/Text'
import { useAppNavigation } from '@/hooks/navigation'
import { useLatestRequests } from '@/hooks/requests/requests'
import { useCurrentUser } from '@/hooks/session'

import { RequestRow } from './RequestRow'

const ROW_COUNTS = { phone: 3, wide: 8 }

export function RecentRequestsSection(): ReactNode {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const rowCount = ROW_COUNTS[useIsWideLayout() ? 'wide' : 'phone']
  const query = useLatestRequests({ createdBy: useCurrentUser().id }, rowCount)
  return (
    <Section
      title={t('requests.services.yourRequests')}
      action={{
        label: t('requests.services.history'),
        onPress: () => navigation.navigate('RequestHistory')
      }}>
      <QueryView query={query} skeleton={<Skeleton rowCount={rowCount} />}>
        {(requests) =>
          requests.length === 0 ? (
            <Text color="muted">{t('requests.services.empty')}</Text>
          ) : (
            <RowGroup>
              {requests.map((request) => (
                <RequestRow
                  key={request.id}
                  request={request}
                  onPress={() => navigation.navigate('Request', { requestId: request.id })}
                />
              ))}
            </RowGroup>
          )
        }
      </QueryView>
    </Section>
  )
}
