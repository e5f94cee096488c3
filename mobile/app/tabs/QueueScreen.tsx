import type { ReactNode } from 'react'

import { QueuePane } from '@/components/requests/QueuePane'
import { RequestSplitView } from '@/components/requests/RequestSplitView'

export default function QueueScreen(): ReactNode {
  return (
    <RequestSplitView>
      <QueuePane />
    </RequestSplitView>
  )
}
