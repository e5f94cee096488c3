import type { Visit } from '@oriel/contract/visits/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/Button'
import { ButtonRow } from '@/components/common/ButtonRow'
import { useVisitStatus } from '@/hooks/visits/labels'
import { useOpenVisit } from '@/hooks/visits/visits'

import { CancelVisitButton } from './CancelVisitButton'
import { PassActionButton } from './PassActionButton'
import { PassCard } from './PassCard'
import { PassCode } from './PassCode'

type Props = { visit: Visit }

/** The selected pass, beside the list in a wide window. */
export function PassPreview({ visit }: Props): ReactNode {
  const { t } = useTranslation()
  const openVisit = useOpenVisit()
  const isExpected = useVisitStatus(visit) === 'expected'
  const detailsButton = (
    <Button variant="secondary" label={t('visits.pass.details')} onPress={() => openVisit(visit)} />
  )
  return (
    <>
      <PassCard visit={visit}>
        <PassCode visit={visit} />
      </PassCard>
      {visit.erasedAt ? (
        detailsButton
      ) : (
        <ButtonRow>
          {detailsButton}
          <PassActionButton visit={visit} />
        </ButtonRow>
      )}
      {isExpected && <CancelVisitButton visit={visit} />}
    </>
  )
}
