import { getMinutesLate, isOpenStatus } from '@oriel/contract/requests/rules'
import type { ServiceRequest } from '@oriel/contract/requests/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'

import { Button } from '@/components/common/Button'
import { StatusBadge } from '@/components/common/StatusBadge'
import { Text } from '@/components/common/Text'
import { useNow } from '@/hooks/runtime'
import { useCurrentUser } from '@/hooks/session'
import { useFormatter } from '@/hooks/tower'
import { getFirstName, joinDetails } from '@/lib/text'

import { RequestStatusBadge } from './RequestStatusBadge'

type Props = {
  request: ServiceRequest
  isSelected: boolean
  isTaking: boolean
  onPress: () => void
  onTake: () => void
}

function DueTime({ request }: Pick<Props, 'request'>): ReactNode {
  const { t } = useTranslation()
  const formatter = useFormatter()
  const minutesLate = getMinutesLate(request, useNow())
  const instant = request.closedAt ?? request.preferredAt
  const time = instant
    ? formatter.formatDateTime(instant)
    : t('requests.queue.since', { time: formatter.formatTimestamp(request.createdAt) })
  return (
    <Text variant="label" color={minutesLate > 0 ? 'bad' : 'muted'} className="flex-1">
      {joinDetails(
        time,
        minutesLate > 0 &&
          t('requests.queue.late', { duration: formatter.formatRoundedDuration(minutesLate) })
      )}
    </Text>
  )
}

export function QueueCard({ request, isSelected, isTaking, onPress, onTake }: Props): ReactNode {
  const { t } = useTranslation()
  const { assigneeName, status } = request
  const isOwn = useCurrentUser().id === request.assigneeId
  const details = joinDetails(
    t(`requests.types.${request.type}.name`),
    request.unitNumber,
    request.companyName
  )
  // A button cannot contain another, so the card is a touch target only and its upper part is the button.
  return (
    <Pressable
      testID="queue-card"
      accessible={false}
      tabIndex={-1}
      onPress={onPress}
      className={`mb-2.5 rounded-2xl border px-3.5 py-3 active:opacity-70 ${isSelected ? 'border-ink' : 'border-line'}`}>
      <Pressable role="button" onPress={onPress} className="min-h-11 gap-1 active:opacity-70">
        <View className="flex-row items-center gap-2">
          <DueTime request={request} />
          <RequestStatusBadge status={status} />
        </View>
        <View className="flex-row items-center gap-2">
          {request.isUrgent && isOpenStatus(status) && (
            <StatusBadge tone="bad" label={t('requests.urgent')} />
          )}
          <Text variant="strong" numberOfLines={2} className="flex-1">
            {request.title}
          </Text>
          <Text variant="caption" color="muted">
            {`#${request.number}`}
          </Text>
        </View>
      </Pressable>
      <View className="flex-row items-center gap-3 pt-0.5">
        <Text variant="small" color="muted" numberOfLines={2} className="flex-1">
          {details}
        </Text>
        {assigneeName && (
          <Text variant="small" color="muted">
            {isOwn ? t('requests.queue.you') : getFirstName(assigneeName)}
          </Text>
        )}
        {!assigneeName && isOpenStatus(status) && (
          <Button
            isCompact
            label={t('requests.queue.take')}
            isLoading={isTaking}
            onPress={onTake}
          />
        )}
      </View>
    </Pressable>
  )
}
