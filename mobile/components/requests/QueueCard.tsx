import { getMinutesLate, isOpenStatus } from '@oriel/contract/requests/rules'
import type { ServiceRequest } from '@oriel/contract/requests/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'

import { Button } from '@/components/common/Button'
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

function DueTime({ request, isUrgent }: { request: ServiceRequest; isUrgent: boolean }): ReactNode {
  const { t } = useTranslation()
  const formatter = useFormatter()
  const minutesLate = getMinutesLate(request, useNow())
  const { createdAt, preferredAt, closedAt } = request

  function formatDueTime(): string {
    if (minutesLate > 0) {
      const duration = formatter.formatRoundedDuration(minutesLate)
      return joinDetails(
        preferredAt && formatter.formatRowTime(preferredAt),
        t('requests.queue.late', { duration })
      )
    }
    const instant = closedAt ?? preferredAt
    if (instant) return formatter.formatDateTime(instant)
    return t('requests.queue.since', { time: formatter.formatTimestamp(createdAt) })
  }

  return (
    <Text variant="label" color={isUrgent || minutesLate > 0 ? 'bad' : 'muted'} className="flex-1">
      {joinDetails(isUrgent && t('requests.urgent'), formatDueTime())}
    </Text>
  )
}

export function QueueCard({ request, isSelected, isTaking, onPress, onTake }: Props): ReactNode {
  const { t } = useTranslation()
  const { assigneeName, status } = request
  const isOwn = useCurrentUser().id === request.assigneeId
  const isUrgent = request.isUrgent && isOpenStatus(status)
  const borderColor = isUrgent ? 'border-bad' : 'border-line'
  // A button cannot contain another, so the card is a touch target only and its upper part is the button.
  return (
    <Pressable
      testID="queue-card"
      accessible={false}
      tabIndex={-1}
      onPress={onPress}
      className={`mb-2.5 rounded-2xl border px-3.5 py-2.5 active:opacity-70 ${isSelected ? 'border-ink' : borderColor}`}>
      <Pressable role="button" onPress={onPress} className="min-h-11 gap-0.5 active:opacity-70">
        <View className="flex-row items-center gap-2">
          <DueTime request={request} isUrgent={isUrgent} />
          <RequestStatusBadge status={status} />
        </View>
        <Text variant="strong" numberOfLines={2}>
          {request.title}
        </Text>
      </Pressable>
      <View className="mt-0.5 min-h-11 flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="small" color="muted" numberOfLines={2}>
            {joinDetails(request.unitNumber, request.companyName)}
          </Text>
          <Text variant="small" color="muted" numberOfLines={1}>
            {joinDetails(`#${request.number}`, t(`requests.types.${request.type}.name`))}
          </Text>
        </View>
        {assigneeName && (
          <Text variant="label" color="muted">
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
