import type { Visit } from '@oriel/contract/visits/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/Button'
import { useVisitStatus } from '@/hooks/visits/labels'
import { useOpenVisit } from '@/hooks/visits/visits'

import { SharePassButton } from './SharePassButton'

type Props = { visit: Visit; sharesOnOpen?: boolean }

/** A pass's main action: share it while the visitor is expected, and afterwards invite them again. */
export function PassActionButton({ visit, sharesOnOpen = false }: Props): ReactNode {
  const { t } = useTranslation()
  const inviteAgain = useOpenVisit('InviteVisitor')
  if (useVisitStatus(visit) === 'expected') {
    return <SharePassButton visit={visit} sharesOnOpen={sharesOnOpen} />
  }
  if (visit.erasedAt) return null
  return (
    <Button icon="repeat" label={t('visits.invite.again')} onPress={() => inviteAgain(visit)} />
  )
}
