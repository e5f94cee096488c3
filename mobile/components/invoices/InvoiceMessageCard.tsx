import type { MessageCardProps } from '@/components/chat/CardFrame'
import type { ReactNode } from 'react'

type Props = MessageCardProps

export function InvoiceMessageCard(_props: Props): ReactNode {
  return null
}
