import type { ServiceRequest } from '@oriel/contract/requests/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { CrossFade } from '@/components/common/CrossFade'
import { type Fact, FactRow } from '@/components/common/FactRow'
import { Photo } from '@/components/common/Photo'
import { StatusBadge } from '@/components/common/StatusBadge'
import { Text } from '@/components/common/Text'
import { REQUEST_TYPE_ICONS } from '@/constants/requests'
import { useCurrentUser } from '@/hooks/session'
import { useFormatter } from '@/hooks/tower'
import { joinDetails } from '@/lib/text'

import { RequestStatusBadge } from './RequestStatusBadge'

type Props = { request: ServiceRequest }

function useRequestFacts(request: ServiceRequest): Fact[] {
  const { t } = useTranslation()
  const formatter = useFormatter()
  const user = useCurrentUser()
  const { type, preferredAt, unitNumber, passengers, destination, bay } = request
  const facts: Fact[] = [
    { icon: REQUEST_TYPE_ICONS[type], text: t(`requests.types.${type}.name`) },
    {
      icon: 'time-outline',
      text: preferredAt ? formatter.formatDateTime(preferredAt) : t('requests.asSoonAsPossible')
    }
  ]
  if (unitNumber) facts.push({ icon: 'business-outline', text: unitNumber })
  if (passengers)
    facts.push({ icon: 'people-outline', text: t('requests.passengers', { count: passengers }) })
  if (destination) facts.push({ icon: 'location-outline', text: destination })
  if (bay) facts.push({ icon: 'flag-outline', text: bay })
  if (request.createdBy !== user.id) {
    const text = joinDetails(request.creatorName, user.role === 'staff' && request.companyName)
    facts.push({ icon: 'person-outline', text })
  }
  return facts
}

export function RequestSummary({ request }: Props): ReactNode {
  const { t } = useTranslation()
  return (
    <>
      <View className="gap-2">
        <View testID="request-status" aria-live="polite" className="flex-row flex-wrap gap-1.5">
          <CrossFade value={request.status}>
            <RequestStatusBadge status={request.status} />
          </CrossFade>
          {request.isUrgent && <StatusBadge tone="bad" label={t('requests.urgent')} />}
        </View>
        <Text role="heading" aria-level={2} variant="heading">
          {request.title}
        </Text>
        <FactRow facts={useRequestFacts(request)} />
      </View>
      {request.details !== '' && <Text selectable>{request.details}</Text>}
      {request.photoUrl && <Photo photo={{ path: request.photoUrl }} width={200} height={150} />}
    </>
  )
}
