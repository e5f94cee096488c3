import { type RouteProp, useRoute } from '@react-navigation/native'
import type { ReactNode } from 'react'

import { QueuePane } from '@/components/requests/QueuePane'
import { RequestSplitView } from '@/components/requests/RequestSplitView'

type QueueRoute = RouteProp<{ Queue: { requestId?: string } | undefined }>

export default function QueueScreen(): ReactNode {
  const selectedId = useRoute<QueueRoute>().params?.requestId
  return (
    <RequestSplitView selectedId={selectedId}>
      <QueuePane selectedId={selectedId} />
    </RequestSplitView>
  )
}
