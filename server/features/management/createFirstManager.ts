import { userIdentitySchema } from '@oriel/contract/team/schemas'
import { and, eq, isNull } from 'drizzle-orm'

import type { Context } from '../../context'
import { acquireTransactionLock } from '../../db/queries'
import { auditEntries } from '../../db/schema/audit'
import { users } from '../../db/schema/people'
import { StartupError } from '../../lib/startup'
import { STAFF_LOCK_KEY } from '../team/users'

type ManagerInput = { name: string; email: string }
export type FirstManager = ManagerInput & { id: string }

const managerColumns = { id: users.id, name: users.name, email: users.email }

function parseManagerInput(input: ManagerInput): ManagerInput {
  const result = userIdentitySchema.safeParse(input)
  if (result.success) return result.data
  const fields = new Set(result.error.issues.map(({ path }) => String(path[0])))
  throw new StartupError(`Missing or invalid: ${[...fields].join(', ')}.`)
}

/**
 * Repeating it with the same `email` returns that manager. Throws `StartupError`, with a message
 * for the operator, if `input` is invalid or the tower has another manager.
 */
export async function createFirstManager(
  { database, clock }: Pick<Context, 'database' | 'clock'>,
  input: ManagerInput
): Promise<FirstManager> {
  const { name, email } = parseManagerInput(input)
  return database.transaction(async (transaction) => {
    await acquireTransactionLock(transaction, STAFF_LOCK_KEY)
    const managers = await transaction
      .select(managerColumns)
      .from(users)
      .where(and(eq(users.staffDesk, 'management'), isNull(users.deactivatedAt)))
    const existing = managers.find((manager) => manager.email === email)
    if (existing) return existing
    if (managers.length > 0) {
      throw new StartupError('This tower already has a manager, who can add others under More.')
    }

    const [manager] = await transaction
      .insert(users)
      .values({ name, email, role: 'staff', staffDesk: 'management' })
      .onConflictDoNothing()
      .returning(managerColumns)
    if (!manager) throw new StartupError(`The email ${email} belongs to another user.`)
    await transaction.insert(auditEntries).values({
      entity: 'user',
      entityId: manager.id,
      action: 'created',
      label: name,
      changes: { email: { from: null, to: email }, staffDesk: { from: null, to: 'management' } },
      at: clock.now()
    })
    return manager
  })
}
