import { requestTypeSchema } from '@oriel/contract/requests/schemas'
import type { ReactNode } from 'react'

import { RequestForm } from '@/components/requests/RequestForm'

type Props = { type?: string; draftId?: string }

export default function NewRequestScreen({ type, draftId }: Props): ReactNode {
  const initialType = requestTypeSchema.catch('reception').parse(type)
  return (
    <RequestForm
      key={draftId ?? initialType}
      initialType={initialType}
      prefilledDraftId={draftId}
    />
  )
}
