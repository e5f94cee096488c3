import { REQUEST_DESKS } from '@oriel/contract/requests/rules'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/Button'
import { Screen } from '@/components/common/Screen'
import { ScreenLoader } from '@/components/common/ScreenLoader'
import { MessageTenantButton } from '@/components/inbox/MessageTenantButton'
import { useOpenDeskChat } from '@/hooks/chat/conversations'
import { useRequest } from '@/hooks/requests/requests'
import { useCurrentUser } from '@/hooks/session'

import { RequestDetailContent } from './RequestDetailContent'
import { StaffActionBar } from './StaffActionBar'

type Props = { requestId: string; variant: 'bar' | 'pane' }

export function RequestDetailPane({ requestId, variant }: Props): ReactNode {
  const { t } = useTranslation()
  const openDeskChat = useOpenDeskChat()
  const isStaff = useCurrentUser().role === 'staff'
  const query = useRequest(requestId)
  return (
    <ScreenLoader query={query} variant={variant} title={t('requests.detail.fallbackTitle')}>
      {(request) => (
        <Screen
          variant={variant}
          title={t('requests.detail.title', { number: request.number })}
          query={query}
          actions={
            isStaff && (
              <MessageTenantButton
                label={t('inbox.messageTenant')}
                userId={request.createdBy}
                card={{ type: 'request', id: requestId }}
              />
            )
          }
          footer={
            isStaff ? (
              <StaffActionBar request={request} />
            ) : (
              <Button
                variant="secondary"
                icon="chatbubbles-outline"
                label={t('requests.detail.ask')}
                onPress={() =>
                  openDeskChat(REQUEST_DESKS[request.type], { type: 'request', id: requestId })
                }
              />
            )
          }>
          <RequestDetailContent request={request} />
        </Screen>
      )}
    </ScreenLoader>
  )
}
