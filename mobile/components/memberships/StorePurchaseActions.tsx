import type { Membership } from '@oriel/contract/memberships/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/Button'
import { OfflineCallout } from '@/components/common/OfflineCallout'
import type { StorePurchase } from '@/hooks/membershipStore'
import { useIsOffline } from '@/hooks/runtime'

type Props = { membership: Membership; storePurchase: StorePurchase }

export function StorePurchaseActions({ membership, storePurchase }: Props): ReactNode {
  const { t } = useTranslation()
  const { id: membershipId, planId } = membership
  const { mutate, isPending } = storePurchase
  if (useIsOffline()) {
    return <OfflineCallout text={t('payments.needsConnection')} />
  }
  return (
    <>
      <Button
        label={t('memberships.store.retry')}
        isLoading={isPending}
        onPress={() => mutate({ membershipId, planId })}
      />
      <Button
        variant="link"
        isCompact
        label={t('memberships.store.restore')}
        disabled={isPending}
        onPress={() => mutate({ membershipId })}
      />
    </>
  )
}
