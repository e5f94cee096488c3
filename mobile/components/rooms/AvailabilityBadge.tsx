import type { Slot } from '@oriel/contract/rooms/availability'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { StatusBadge } from '@/components/common/StatusBadge'
import { useFormatter } from '@/hooks/tower'

type Props = { slots: Slot[] }

export function AvailabilityBadge({ slots }: Props): ReactNode {
  const { t } = useTranslation()
  const formatter = useFormatter()
  const freeSlot = slots.find(({ freeMinutes }) => freeMinutes > 0)
  if (freeSlot) {
    const time = formatter.formatTime(freeSlot.start)
    return <StatusBadge tone="good" label={t('rooms.availability.freeFrom', { time })} />
  }
  const isClosed = slots.every(({ block }) => block?.kind === 'closure')
  return (
    <StatusBadge tone="neutral" label={t(`rooms.availability.${isClosed ? 'closed' : 'none'}`)} />
  )
}
