import { ApiError } from '@oriel/contract/errors'
import {
  membershipErrors,
  type PassHolder,
  passHolderSchema
} from '@oriel/contract/memberships/schemas'
import { type ReactNode, useEffect } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/Button'
import {
  ScanPendingCard,
  ScanResultCard,
  type ScanResultRow
} from '@/components/visits/ScanResultCard'
import { useAmenityFormatter } from '@/hooks/amenities'
import { useScanGymPass } from '@/hooks/memberships'
import { translateError } from '@/lib/i18n'

type Props = { code: string; onDone: () => void }

const VERDICT_TONES = {
  valid: 'good',
  closed: 'warn',
  unchecked: 'warn',
  inactive: 'bad',
  unknown: 'bad'
} as const
type Verdict = keyof typeof VERDICT_TONES

const VERDICTS_BY_ERROR_CODE: Record<string, Verdict> = {
  [membershipErrors.facilities_closed.code]: 'closed',
  [membershipErrors.membership_not_active.code]: 'inactive',
  [membershipErrors.gym_pass_unknown.code]: 'unknown'
}

export function MembershipScanResult({ code, onDone }: Props): ReactNode {
  const { t } = useTranslation()
  const { formatNames } = useAmenityFormatter()
  const { mutate, data, error } = useScanGymPass()
  useEffect(() => mutate({ body: { code } }), [mutate, code])
  if (!data && !error) return <ScanPendingCard />

  const refusal = error instanceof ApiError ? error : undefined
  const verdict = data ? 'valid' : (VERDICTS_BY_ERROR_CODE[refusal?.code ?? ''] ?? 'unchecked')
  const holder = data ?? passHolderSchema.safeParse(refusal?.details).data

  function getRows({ planName, status, openFacilities }: PassHolder): ScanResultRow[] {
    return [
      { label: t('memberships.plan'), value: planName },
      openFacilities.length > 0
        ? { label: t('common.openNow'), value: formatNames(openFacilities) }
        : { label: t('memberships.scan.status'), value: t(`memberships.status.${status}`) }
    ]
  }

  return (
    <ScanResultCard
      tone={VERDICT_TONES[verdict]}
      title={t(`memberships.scan.${verdict}`)}
      detail={error ? translateError(t, error) : undefined}
      person={holder && { name: holder.userName, company: holder.companyName }}
      rows={holder && getRows(holder)}
      onDone={onDone}>
      {verdict === 'unchecked' && (
        <Button
          variant="secondary"
          label={t('common.retry')}
          onPress={() => mutate({ body: { code } })}
        />
      )}
    </ScanResultCard>
  )
}
