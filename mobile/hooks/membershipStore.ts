import { membershipRoutes } from '@oriel/contract/memberships/routes'
import { skipToken, type UseMutationResult, useQuery } from '@tanstack/react-query'

import type { PurchaseResult, StoreBilling } from '@/lib/storeBilling'

import { useAction } from './api'
import { useRuntime } from './runtime'

/** Without `planId`, the store account's existing subscription is restored. */
type PurchaseRequest = { membershipId: string; planId?: string }
type RequestResult = PurchaseResult | { outcome: 'not_found' }

export type StorePurchase = UseMutationResult<RequestResult['outcome'], Error, PurchaseRequest>

/** Returns the ids of the plans that the store sells. Empty if no store billing was handed in. */
export function useStorePlanIds(): string[] {
  const { storeBilling } = useRuntime().services
  const { data: plans = [] } = useQuery({
    queryKey: ['store-plans'],
    queryFn: storeBilling ? () => storeBilling.getPlans() : skipToken,
    meta: { isPersisted: false }
  })
  return plans.map(({ id }) => id)
}

async function requestSubscription(store: StoreBilling, planId?: string): Promise<RequestResult> {
  if (!planId) {
    const subscription = await store.restore()
    return subscription ? { outcome: 'purchased', subscription } : { outcome: 'not_found' }
  }
  // A purchase can succeed without its receipt reaching the server. A retry must not buy it again.
  const subscription = await store.getStatus()
  if (subscription?.planId === planId) return { outcome: 'purchased', subscription }
  return store.purchase(planId)
}

/** Gets a receipt from the store and sends it to the server, which decides on the membership. */
export function useStorePurchase(): StorePurchase {
  const { services, api, cache } = useRuntime()
  return useAction(async ({ membershipId, planId }: PurchaseRequest) => {
    if (!services.storeBilling) throw new Error('services.storeBilling is undefined')
    const result = await requestSubscription(services.storeBilling, planId)
    if (result.outcome === 'purchased') {
      await api.call(membershipRoutes.submitStoreReceipt, {
        params: { id: membershipId },
        body: { receipt: result.subscription.receipt }
      })
      await cache.invalidateRoutes([membershipRoutes.getMembershipOverview])
    }
    return result.outcome
  })
}
