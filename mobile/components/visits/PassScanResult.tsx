import { ApiError, isApiError } from '@oriel/contract/errors'
import { EARLY_ARRIVAL_MINUTES } from '@oriel/contract/visits/rules'
import { type Visit, visitErrors, visitSchema } from '@oriel/contract/visits/schemas'
import type { ComponentProps, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/Button'
import { useFormatter } from '@/hooks/tower'
import { useVisitLabels } from '@/hooks/visits/labels'
import type { PassScanRequest } from '@/hooks/visits/scanner'
import { translateError } from '@/lib/i18n'

import { getPresenceAction, PresenceButton } from './PresenceButton'
import { ScanPendingCard, ScanResultCard } from './ScanResultCard'

type Props = { request: PassScanRequest; onDone: () => void }

function VisitResultCard({
  visit,
  ...cardProps
}: { visit: Visit } & ComponentProps<typeof ScanResultCard>): ReactNode {
  const { t } = useTranslation()
  const labels = useVisitLabels(visit)
  const rows = [
    { label: t('visits.fields.host'), value: labels.host },
    { label: t('visits.fields.tenant'), value: visit.companyName },
    { label: t('visits.fields.arrival'), value: labels.schedule },
    ...(visit.plate ? [{ label: t('visits.fields.vehicle'), value: visit.plate }] : [])
  ]
  return (
    <ScanResultCard
      {...cardProps}
      person={{ name: labels.name, company: visit.visitorCompany }}
      rows={rows}
    />
  )
}

function RefusalCard({
  error,
  visit,
  onDone
}: {
  error: Error
  visit: Visit
  onDone: () => void
}): ReactNode {
  const { t } = useTranslation()
  const action = getPresenceAction(visit, useFormatter().today)
  return (
    <VisitResultCard
      visit={visit}
      tone={isApiError(error, visitErrors.pass_revoked) ? 'bad' : 'warn'}
      title={translateError(t, error)}
      detail={t(`visits.scanner.refusals.${visit.status}`, { minutes: EARLY_ARRIVAL_MINUTES })}
      onDone={onDone}>
      {action && (
        <PresenceButton visit={visit} action={action} variant="secondary" onDone={onDone} />
      )}
    </VisitResultCard>
  )
}

export function PassScanResult({ request, onDone }: Props): ReactNode {
  const { t } = useTranslation()
  if (request.isSuccess) {
    const visit = request.data
    return (
      <VisitResultCard
        visit={visit}
        tone="good"
        title={t('visits.status.arrived')}
        detail={t('visits.scanner.hostNotified', { host: visit.hostName })}
        onDone={onDone}
      />
    )
  }
  if (!request.isError) return <ScanPendingCard />

  const { error, variables } = request
  const refusedVisit = error instanceof ApiError && visitSchema.safeParse(error.details?.visit).data
  if (refusedVisit) return <RefusalCard error={error} visit={refusedVisit} onDone={onDone} />
  if (isApiError(error, visitErrors.pass_unknown)) {
    return (
      <ScanResultCard
        tone="bad"
        title={translateError(t, error)}
        detail={t('visits.scanner.unknownDetail')}
        onDone={onDone}
      />
    )
  }
  // Only the server knows whether a pass is revoked, so there is no verdict without its answer.
  return (
    <ScanResultCard
      tone="warn"
      title={t('visits.scanner.notChecked')}
      detail={translateError(t, error)}
      onDone={onDone}>
      <Button
        variant="secondary"
        label={t('common.retry')}
        onPress={() => request.mutate(variables)}
      />
    </ScanResultCard>
  )
}
