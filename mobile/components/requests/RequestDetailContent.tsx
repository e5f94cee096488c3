import { MAX_RATING } from '@oriel/contract/requests/inputs'
import type { RequestDetail } from '@oriel/contract/requests/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Card } from '@/components/common/Card'
import { ListRow } from '@/components/common/ListRow'
import { TowerTimeNote } from '@/components/common/TowerTimeNote'
import { useAppNavigation } from '@/hooks/navigation'
import { useCurrentUser } from '@/hooks/session'
import { joinDetails } from '@/lib/text'

import { AssigneeCard } from './AssigneeCard'
import { FeedbackCard } from './FeedbackCard'
import { OwnerActions } from './OwnerActions'
import { RequestSummary } from './RequestSummary'
import { RequestTimeline } from './RequestTimeline'

type Props = { request: RequestDetail }

export function RequestDetailContent({ request }: Props): ReactNode {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const isOwner = useCurrentUser().id === request.createdBy
  const { rating } = request
  return (
    <>
      <RequestSummary request={request} />
      {isOwner && request.status === 'done' && <FeedbackCard request={request} />}
      <AssigneeCard request={request} />
      {!isOwner && rating !== null && (
        <Card className="!py-1">
          <ListRow
            icon="star-outline"
            title={t('requests.feedback.stars', { rating, max: MAX_RATING })}
            subtitle={request.creatorName}
          />
        </Card>
      )}
      {request.linkedRequests.map(({ id, number, title, status }) => (
        <Card key={id} className="!py-1">
          <ListRow
            icon="link-outline"
            title={t(
              id === request.followUpOfId
                ? 'requests.detail.followsUp'
                : 'requests.detail.followedUpBy',
              { number }
            )}
            subtitle={joinDetails(t(`requests.status.${status}`), title)}
            onPress={() => navigation.push('Request', { requestId: id })}
          />
        </Card>
      ))}
      <RequestTimeline request={request} />
      <TowerTimeNote />
      {isOwner && <OwnerActions request={request} />}
    </>
  )
}
