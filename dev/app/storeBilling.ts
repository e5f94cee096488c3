import type { AppServices } from '@/lib/services'
import { loadState } from '@/lib/store/persistence'
import type { PurchaseResult, StoreBilling, StoreSubscription } from '@/lib/storeBilling'

import { STORE_PLANS, STORE_PURCHASES_PATH } from '../server/standIns/storeProtocol'

/** Buys from the dev server's store stand-in, whose page sets the outcome of a purchase. */
export function createStoreBillingStandIn({ server, storage }: AppServices): StoreBilling {
  // Test logins share a device, so each gets its own store account.
  async function getAccount(): Promise<{ accountId: string | undefined; storageKey: string }> {
    const accountId = (await loadState(storage)).session?.user?.id
    return { accountId, storageKey: `dev.storeSubscription.${accountId}` }
  }

  async function readSubscription(): Promise<StoreSubscription | null> {
    const json = await storage.getItem((await getAccount()).storageKey)
    return json === null ? null : (JSON.parse(json) as StoreSubscription)
  }

  return {
    getPlans: async () => Object.values(STORE_PLANS),
    async purchase(planId) {
      const { accountId, storageKey } = await getAccount()
      const response = await fetch(server.url + STORE_PURCHASES_PATH, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify({ accountId, planId })
      })
      if (!response.ok) return { outcome: 'refused' }
      const result = (await response.json()) as PurchaseResult
      if (result.outcome === 'purchased') {
        await storage.setItem(storageKey, JSON.stringify(result.subscription))
      }
      return result
    },
    getStatus: readSubscription,
    restore: readSubscription
  }
}
