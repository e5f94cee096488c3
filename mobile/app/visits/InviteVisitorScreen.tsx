import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { QueryView } from '@/components/common/QueryView'
import { Screen } from '@/components/common/Screen'
import { InviteForm } from '@/components/visits/InviteForm'
import { useVisit } from '@/hooks/visits/visits'

type Props = { visitId?: string }

function RepeatInviteForm({ visitId }: Required<Props>): ReactNode {
  const { t } = useTranslation()
  return (
    <QueryView
      query={useVisit(visitId)}
      renderFallback={(state) => <Screen title={t('visits.invite.title')}>{state}</Screen>}>
      {(visit) => <InviteForm key={visit.id} previousVisit={visit} />}
    </QueryView>
  )
}

export default function InviteVisitorScreen({ visitId }: Props): ReactNode {
  return visitId ? <RepeatInviteForm visitId={visitId} /> : <InviteForm />
}
