import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { ListRow } from '@/components/common/ListRow'
import { RowGroup } from '@/components/common/RowGroup'
import { Section } from '@/components/common/Section'
import { REQUEST_TYPE_ICONS } from '@/constants/requests'
import { useAppNavigation } from '@/hooks/navigation'
import { useLatestRequests } from '@/hooks/requests/requests'
import { getFirstName, joinDetails } from '@/lib/text'

type Props = { userId: string }

const MAX_ROW_COUNT = 20

export function TenantRequestsSection({ userId }: Props): ReactNode {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const requests = useLatestRequests({ createdBy: userId, status: 'open' }, MAX_ROW_COUNT).data
  if (!requests?.length) return null
  return (
    <Section title={t('requests.chat.openRequests')}>
      <RowGroup>
        {requests.map(({ id, type, title, status, isUrgent, assigneeName }) => (
          <ListRow
            key={id}
            icon={REQUEST_TYPE_ICONS[type]}
            tone={isUrgent ? 'bad' : undefined}
            title={title}
            subtitle={joinDetails(
              isUrgent && t('requests.urgent'),
              t(`requests.status.${status}`),
              assigneeName && getFirstName(assigneeName)
            )}
            onPress={() => navigation.navigate('Request', { requestId: id })}
          />
        ))}
      </RowGroup>
    </Section>
  )
}
