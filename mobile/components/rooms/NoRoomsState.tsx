import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { EmptyState } from '@/components/common/EmptyState'
import { ROOM_ICON } from '@/constants/rooms'

type Props = { body?: string }

export function NoRoomsState({ body }: Props): ReactNode {
  const { t } = useTranslation()
  return (
    <EmptyState
      icon={ROOM_ICON}
      title={t('rooms.browse.emptyTitle')}
      body={body ?? t('rooms.browse.emptyBody')}
    />
  )
}
