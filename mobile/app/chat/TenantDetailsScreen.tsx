import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { QueryView } from '@/components/common/QueryView'
import { Screen } from '@/components/common/Screen'
import { TenantDetails } from '@/components/inbox/TenantDetails'
import { useConversation } from '@/hooks/chat/conversations'

type Props = { conversationId: string }

export default function TenantDetailsScreen({ conversationId }: Props): ReactNode {
  const { t } = useTranslation()
  const query = useConversation(conversationId)
  return (
    <Screen title={query.data?.inbox?.userName ?? t('inbox.tenantDetails')} query={query}>
      <QueryView query={query}>
        {({ userId, inbox }) =>
          inbox && <TenantDetails userId={userId} companyId={inbox.companyId} />
        }
      </QueryView>
    </Screen>
  )
}
