import { and, eq, isNull, sql } from 'drizzle-orm'

import type { Context } from '../../context'
import { users } from '../../db/schema/people'
import { disconnectSockets, publishEvent } from '../../lib/realtime/publish'
import type { Topic } from '../../lib/realtime/topics'
import { type NewNotification, notifyUsers } from '../notifications/notifyUsers'
import { applyRoleChange } from '../team/updateUser'
import { splitIntoBatches } from './batches'
import { type ImportRun, recordAuditEntries } from './importRun'
import type { PeoplePlan, UserWrite } from './planPeople'
import { getUsersImportedText } from './texts'

/** Tells each stored admin how many colleagues the import adds to their company. */
async function notifyAdmins(context: Context, writes: UserWrite[]): Promise<void> {
  const addedCounts = new Map<string | null, number>()
  for (const { companyId, isNew } of writes) {
    if (isNew) addedCounts.set(companyId, (addedCounts.get(companyId) ?? 0) + 1)
  }
  const adminGroups = await context.database
    .select({ companyId: users.companyId, userIds: sql<string[]>`json_agg(${users.id})` })
    .from(users)
    .where(and(eq(users.role, 'admin'), isNull(users.deactivatedAt)))
    .groupBy(users.companyId)
  const items = adminGroups.flatMap(({ companyId, userIds }): NewNotification[] => {
    const count = addedCounts.get(companyId)
    return count
      ? [{ userIds, kind: 'team', text: getUsersImportedText(count), path: '/team' }]
      : []
  })
  await notifyUsers(context, items)
}

async function writeUsers(context: Context, run: ImportRun, batch: UserWrite[]): Promise<void> {
  const { database, clock } = context
  const now = clock.now()
  await database.execute(sql`
    insert into users (created_by, created_at, updated_at, id, name, email, role, locale, company_id)
    select ${run.actorId}, ${now}, ${now}, item.* from jsonb_to_recordset(${JSON.stringify(batch)})
      as item(id uuid, name text, email text, role text, locale text, "companyId" uuid)
    on conflict (id) do update set name = excluded.name, role = excluded.role,
      locale = excluded.locale, updated_at = excluded.updated_at`)
  const newIds = batch.filter(({ isNew }) => isNew).map(({ id }) => id)
  await database.execute(sql`
    insert into imported_users (import_id, user_id)
    select ${run.importId}, unnest(${sql.param(newIds)}::uuid[])`)
  await recordAuditEntries(context, run, 'user', batch, ({ name }) => name)
  for (const { id, isNew, changes } of batch) {
    if (!isNew && changes.role) await applyRoleChange(context, id)
  }

  const updatedTopics = batch.filter(({ isNew }) => !isNew).map(({ id }): Topic => `user:${id}`)
  await publishEvent(database, updatedTopics, { type: 'user.updated' })
  // A socket keeps the name and role of its handshake.
  await disconnectSockets(database, updatedTopics)
}

export async function writePeople(
  context: Context,
  run: ImportRun,
  plan: PeoplePlan
): Promise<void> {
  // First, so that the admins whom this import adds are not notified.
  await notifyAdmins(context, plan.users)
  for (const batch of splitIntoBatches(plan.users)) {
    await writeUsers(context, run, batch)
    await run.reportProgress(batch.length)
  }
  const companyIds = new Set(plan.users.map(({ companyId }) => companyId))
  const adminTopics = [...companyIds].map((id): Topic => `company-admins:${id}`)
  await publishEvent(context.database, ['staff', ...adminTopics], { type: 'team.updated' })
}
