/** `id` is the id of the server's membership plan that the store's product pays for. */
export type StorePlan = { id: string; name: string; monthlyCents: number }

/** `receipt` is opaque to the app. Only the server's verifier decides whether it is valid. */
export type StoreSubscription = { planId: string; receipt: string }

export type PurchaseResult =
  { outcome: 'purchased'; subscription: StoreSubscription } | { outcome: 'refused' | 'timeout' }

/** An app store's subscription billing. */
export type StoreBilling = {
  getPlans: () => Promise<StorePlan[]>
  /** Subscribes to the plan, replacing the store account's current subscription. */
  purchase: (planId: string) => Promise<PurchaseResult>
  /** Returns the running subscription that this device knows, without prompting the user. */
  getStatus: () => Promise<StoreSubscription | null>
  /** Asks the store for the account's running subscription, such as one from another device. */
  restore: () => Promise<StoreSubscription | null>
}
