import { useWindowDimensions } from 'react-native'
import { REGULAR_LAYOUT_MIN_WIDTH } from '@/constants/theme'
import type { ServiceRequest } from '@oriel/contract/requests/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { ListRow } from '@/components/common/ListRow'
import { REQUEST_STATUS_TONES, REQUEST_TYPE_ICONS } from '@/constants/requests'
import { useCurrentUser } from '@/hooks/session'
import { useIsWideLayout } from '@/hooks/theme'
import { useFormatter } from '@/hooks/tower'
import { getFirstName, joinDetails } from '@/lib/text'

import { RequestStatusBadge } from './RequestStatusBadge'

type Props = { request: ServiceRequest; onPress: () => void }

/** Below this width the badge would crowd out the title, so the status moves to the second line. */
const BADGE_MIN_WINDOW_WIDTH = { phone: REGULAR_LAYOUT_MIN_WIDTH, splitView: 1200 }

export function RequestRow({ request, onPress }: Props): ReactNode {
  const { t } = useTranslation()
  const { width, fontScale } = useWindowDimensions()
  const hasBadge =
    width / fontScale >= BADGE_MIN_WINDOW_WIDTH[useIsWideLayout() ? 'splitView' : 'phone']
  const isOwner = useCurrentUser().id === request.createdBy
  const formatter = useFormatter()
  const instant = request.preferredAt ?? request.createdAt
  const time = request.closedAt
    ? formatter.formatDay(formatter.getDate(instant))
    : formatter.formatDateTime(instant)
  const ownerName = !isOwner && getFirstName(request.creatorName)
  return (
    <ListRow
      icon={REQUEST_TYPE_ICONS[request.type]}
      tone={hasBadge ? undefined : REQUEST_STATUS_TONES[request.status]}
      title={request.title}
      subtitle={joinDetails(!hasBadge && t(`requests.status.${request.status}`), time, ownerName)}
      trailing={hasBadge && <RequestStatusBadge status={request.status} />}
      onPress={onPress}
    />
  )
}
