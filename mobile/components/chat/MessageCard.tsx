import type { Card, CardType } from '@oriel/contract/chat/schemas'
import type { ComponentType, ReactNode } from 'react'

import { NoticeMessageCard } from '@/components/notices/NoticeMessageCard'
import { RequestMessageCard } from '@/components/requests/RequestMessageCard'
import { BookingMessageCard } from '@/components/rooms/BookingMessageCard'
import { VisitMessageCard } from '@/components/visits/VisitMessageCard'
import { InvoiceMessageCard } from '@/components/invoices/InvoiceMessageCard'
import { UnitMessageCard } from '@/components/office/UnitMessageCard'

import { CardFrame, type MessageCardProps } from './CardFrame'

type Props = { card: Card; surface: MessageCardProps['surface'] }

const CARD_COMPONENTS: Partial<Record<CardType, ComponentType<MessageCardProps>>> = {
  unit: UnitMessageCard,
  notice: NoticeMessageCard,
  request: RequestMessageCard,
  booking: BookingMessageCard,
  visit: VisitMessageCard,
  invoice: InvoiceMessageCard
}

export function MessageCard({ card, surface }: Props): ReactNode {
  const CardComponent = CARD_COMPONENTS[card.type]
  // A newer app can attach a card type that this version does not know.
  if (!CardComponent) return <CardFrame icon="attach" surface={surface} isLoading={false} />
  return <CardComponent id={card.id} surface={surface} />
}
