import type { BookingPhase } from '@oriel/contract/rooms/rules'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { StatusBadge } from '@/components/common/StatusBadge'
import { BOOKING_PHASE_TONES } from '@/constants/rooms'

type Props = { phase: BookingPhase }

export function BookingPhaseBadge({ phase }: Props): ReactNode {
  const { t } = useTranslation()
  return <StatusBadge tone={BOOKING_PHASE_TONES[phase]} label={t(`rooms.phase.${phase}`)} />
}
