import { isOpenStatus, REQUEST_DESKS } from '@oriel/contract/requests/rules'
import type { ServiceRequest } from '@oriel/contract/requests/schemas'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Avatar } from '@/components/common/Avatar'
import { Card } from '@/components/common/Card'
import { ListRow } from '@/components/common/ListRow'
import { TextLink } from '@/components/common/TextLink'
import { DESK_ICONS } from '@/constants/icons'
import { useCurrentUser } from '@/hooks/session'
import { getFirstName } from '@/lib/text'

import { AssignSheet } from './AssignSheet'

type Props = { request: ServiceRequest }

export function AssigneeCard({ request }: Props): ReactNode {
  const { t } = useTranslation()
  const user = useCurrentUser()
  const [isAssigning, setIsAssigning] = useState(false)
  const { assigneeId, assigneeName } = request
  const isOpen = isOpenStatus(request.status)
  const desk = request.assigneeDesk ?? REQUEST_DESKS[request.type]
  if (!isOpen && request.status !== 'done') return null

  function getTitle(): string {
    if (!assigneeName) return t('requests.assignee.none')
    const name = getFirstName(assigneeName)
    if (!isOpen) return t('requests.assignee.finished', { name })
    return assigneeId === user.id
      ? t('requests.assignee.self')
      : t('requests.assignee.working', { name })
  }

  return (
    <Card className="!py-1">
      <ListRow
        leading={
          assigneeName ? (
            <Avatar name={assigneeName} size={44} />
          ) : (
            <Avatar icon={DESK_ICONS[desk]} size={44} />
          )
        }
        title={getTitle()}
        subtitle={t(`common.desks.${desk}`)}
        trailing={
          user.role === 'staff' &&
          isOpen && (
            <TextLink
              label={t(assigneeId ? 'requests.assignee.reassign' : 'requests.assignee.assign')}
              onPress={() => setIsAssigning(true)}
            />
          )
        }
      />
      {isAssigning && <AssignSheet request={request} onClose={() => setIsAssigning(false)} />}
    </Card>
  )
}
