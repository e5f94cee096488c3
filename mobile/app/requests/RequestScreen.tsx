import type { ReactNode } from 'react'

import { RequestDetailPane } from '@/components/requests/RequestDetailPane'

type Props = { requestId: string }

export default function RequestScreen({ requestId }: Props): ReactNode {
  return <RequestDetailPane key={requestId} requestId={requestId} variant="bar" />
}
