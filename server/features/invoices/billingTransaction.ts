import { type Context, runInTransaction } from '../../context'
import { acquireTransactionLock } from '../../db/queries'
import { publishEvent } from '../../lib/realtime/publish'

/** Serializes changes to charges, drafts and invoice numbers, and publishes them to management. */
export function runBillingTransaction<Result>(
  context: Context,
  operation: (context: Context) => Promise<Result>
): Promise<Result> {
  return runInTransaction(context, async (context) => {
    await acquireTransactionLock(context.database, 'billing')
    const result = await operation(context)
    await publishEvent(context.database, ['desk:management'], { type: 'billing.updated' })
    return result
  })
}
