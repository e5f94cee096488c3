import { createHmac } from 'node:crypto'

import { addMinutes } from '@oriel/contract/time'
import type { StoreReceiptVerifier } from '@oriel/server/features/memberships/storeReceiptVerifier'
import type { Clock } from '@oriel/server/lib/clock'
import { z } from 'zod'

import { STORE_PAGE_PATH, STORE_PLANS, STORE_PURCHASES_PATH } from './storeProtocol'
import type { StandIn } from './standIn'

const OUTCOME_LABELS = { purchased: 'Succeed', refused: 'Refuse', timeout: 'Time out' }
type Outcome = keyof typeof OUTCOME_LABELS

export type StoreStandIn = StandIn &
  StoreReceiptVerifier & {
    /** The result of every purchase until it is changed. */
    outcome: Outcome
    createReceipt: (purchase: Purchase) => string
    /** The subscriptions of these store accounts are no longer confirmed. */
    cancelledAccountIds: Set<string>
  }

const purchaseSchema = z.object({
  accountId: z.uuid(),
  planId: z.enum(Object.values(STORE_PLANS).map(({ id }) => id))
})
type Purchase = z.infer<typeof purchaseSchema>

// Receipts are signed instead of stored, so they stay valid when the dev server restarts.
const SIGNING_KEY = 'store-stand-in'
const RENEWAL_PERIOD_MINUTES = 30 * 24 * 60

function createReceipt({ accountId, planId }: Purchase): string {
  const payload = `${accountId}.${planId}`
  return `${payload}.${createHmac('sha256', SIGNING_KEY).update(payload).digest('hex')}`
}

function renderPage(selected: Outcome): string {
  const buttons = Object.entries(OUTCOME_LABELS).map(
    ([outcome, label]) =>
      `<button formaction="${STORE_PAGE_PATH}/${outcome}" aria-pressed="${outcome === selected}">${label}</button>`
  )
  return `<!doctype html>
    <html lang="en"><meta name="viewport" content="width=device-width"><title>Store billing</title>
    <style>
      :root { color-scheme: light dark; font: 15px/1.45 Inter, system-ui, sans-serif }
      body { max-width: 680px; margin: 40px auto; padding: 0 20px }
      button { background: none; border: 1px solid #8b90a0; border-radius: 22px; font: inherit; min-height: 44px; padding: 0 20px }
      button[aria-pressed=true] { background: CanvasText; color: Canvas }
    </style>
    <h1>Store billing</h1><p>Choose how the store answers a purchase in the app.</p>
    <form method="post" enctype="text/plain">${buttons.join(' ')}</form>`
}

/** An app store whose subscriptions renew until they are cancelled. */
export function createStoreStandIn(clock: Clock): StoreStandIn {
  const standIn: StoreStandIn = {
    outcome: 'purchased',
    cancelledAccountIds: new Set(),
    environment: {},
    isAvailable: true,
    pagePath: STORE_PAGE_PATH,
    createReceipt,

    async verifyReceipt(receipt) {
      if (!standIn.isAvailable) throw new Error('the store stand-in has isAvailable=false')
      const [accountId = '', planId = ''] = receipt.split('.')
      const isSigned = receipt === createReceipt({ accountId, planId })
      if (!isSigned || standIn.cancelledAccountIds.has(accountId)) return null
      const expiresAt = addMinutes(clock.now(), RENEWAL_PERIOD_MINUTES)
      return { purchaseId: accountId, planId, expiresAt }
    },

    registerPages(app) {
      const options = { schema: { hide: true } }
      app.get(STORE_PAGE_PATH, options, (_request, reply) =>
        reply.type('text/html; charset=utf-8').send(renderPage(standIn.outcome))
      )
      for (const outcome of Object.keys(OUTCOME_LABELS) as Outcome[]) {
        app.post(`${STORE_PAGE_PATH}/${outcome}`, options, (_request, reply) => {
          standIn.outcome = outcome
          return reply.redirect(STORE_PAGE_PATH, 303)
        })
      }
      app.post<{ Body: Purchase }>(
        STORE_PURCHASES_PATH,
        { schema: { hide: true, body: purchaseSchema } },
        ({ body }) => {
          const { outcome } = standIn
          if (outcome !== 'purchased') return { outcome }
          return { outcome, subscription: { planId: body.planId, receipt: createReceipt(body) } }
        }
      )
    },

    async stop() {}
  }
  return standIn
}
