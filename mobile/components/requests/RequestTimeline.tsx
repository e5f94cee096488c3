import { getRemainingStatuses, isOpenStatus } from '@oriel/contract/requests/rules'
import type { RequestDetail, RequestEvent } from '@oriel/contract/requests/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Icon } from '@/components/common/Icon'
import { Photo } from '@/components/common/Photo'
import { Section } from '@/components/common/Section'
import { Text } from '@/components/common/Text'
import { TimelineStep } from '@/components/common/TimelineStep'
import { REQUEST_STATUS_TONES } from '@/constants/requests'
import type { Tone } from '@/constants/theme'
import { useCurrentUser } from '@/hooks/session'
import { useFormatter } from '@/hooks/tower'
import { getFirstName, joinDetails } from '@/lib/text'

type Props = { request: RequestDetail }

function getEventTone({ kind, status }: RequestEvent): Tone | undefined {
  if (kind === 'staff_note') return 'warn'
  return kind === 'status' && !isOpenStatus(status) ? REQUEST_STATUS_TONES[status] : undefined
}

function EventNote({ event }: { event: RequestEvent }): ReactNode {
  const { t } = useTranslation()
  if (event.note === '' && !event.photoUrl) return null
  const isStaffOnly = event.kind === 'staff_note'
  return (
    <View className={`gap-1.5 rounded-2xl px-4 py-3 ${isStaffOnly ? 'bg-warn-soft' : 'bg-soft'}`}>
      {isStaffOnly && (
        <View className="flex-row items-center gap-1.5">
          <Icon name="lock-closed" size={13} color="warn" />
          <Text variant="tag" color="warn">
            {t('requests.note.staffOnly')}
          </Text>
        </View>
      )}
      {event.note !== '' && (
        <Text selectable color={isStaffOnly ? 'warn' : 'text'}>
          {event.note}
        </Text>
      )}
      {event.photoUrl && <Photo photo={{ path: event.photoUrl }} width={160} height={120} />}
    </View>
  )
}

export function RequestTimeline({ request }: Props): ReactNode {
  const { t } = useTranslation()
  const formatter = useFormatter()
  const isStaff = useCurrentUser().role === 'staff'
  const remainingStatuses = getRemainingStatuses(request.status)

  function getEventTitle({ kind, status, byUserId, byName }: RequestEvent): string {
    const name = getFirstName(byName)
    if (kind !== 'status') return t('requests.note.author', { name })
    if (status === 'submitted' && byUserId !== request.createdBy)
      return t('requests.detail.filedBy', { name })
    return joinDetails(t(`requests.status.${status}`), isStaff && name)
  }

  return (
    <Section title={t('requests.detail.timeline')}>
      <View className="-mb-4">
        {request.events.map((event, index) => (
          <TimelineStep
            key={event.id}
            title={getEventTitle(event)}
            time={formatter.formatTimestamp(event.at)}
            tone={getEventTone(event)}
            isLast={remainingStatuses.length === 0 && index === request.events.length - 1}>
            <EventNote event={event} />
          </TimelineStep>
        ))}
        {remainingStatuses.map((status) => (
          <TimelineStep
            key={status}
            title={t(`requests.status.${status}`)}
            isLast={status === 'done'}
          />
        ))}
      </View>
    </Section>
  )
}
