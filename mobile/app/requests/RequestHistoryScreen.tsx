import { requestFilterSchema } from '@oriel/contract/requests/schemas'
import type { ReactNode } from 'react'

import { RequestHistoryPane } from '@/components/requests/RequestHistoryPane'
import { RequestSplitView } from '@/components/requests/RequestSplitView'

type Props = { status?: string; scope?: string; requestId?: string }

export default function RequestHistoryScreen({ status, scope, requestId }: Props): ReactNode {
  return (
    <RequestSplitView selectedId={requestId}>
      <RequestHistoryPane
        status={requestFilterSchema.shape.status.safeParse(status).data}
        scope={scope === 'company' ? 'company' : 'own'}
        selectedId={requestId}
      />
    </RequestSplitView>
  )
}
