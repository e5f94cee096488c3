import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { ScreenLoader } from '@/components/common/ScreenLoader'
import { InviteForm } from '@/components/visits/InviteForm'
import { useVisit } from '@/hooks/visits/visits'

type Props = { visitId?: string }

function RepeatInviteForm({ visitId }: Required<Props>): ReactNode {
  const { t } = useTranslation()
  return (
    <ScreenLoader query={useVisit(visitId)} title={t('visits.invite.title')}>
      {(visit) => <InviteForm key={visit.id} previousVisit={visit} />}
    </ScreenLoader>
  )
}

export default function InviteVisitorScreen({ visitId }: Props): ReactNode {
  return visitId ? <RepeatInviteForm visitId={visitId} /> : <InviteForm />
}
