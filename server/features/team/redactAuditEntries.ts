import type { AuditChanges } from '@oriel/contract/audit/schemas'
import type { User } from '@oriel/contract/team/schemas'
import { eq, type SQL, sql } from 'drizzle-orm'

import type { Context } from '../../context'
import { auditEntries, getAuditText } from '../../db/schema/audit'
import { users } from '../../db/schema/people'

type Entry = { id: number; label: string; changes: AuditChanges }
type Redact = (text: string) => string

/** Returns every name and address that the user has had, longest first. */
async function listIdentifiers({ database }: Context, user: User): Promise<string[]> {
  const ownEntries = await database
    .select({ label: auditEntries.label, changes: auditEntries.changes })
    .from(auditEntries)
    .where(eq(auditEntries.entityId, user.id))
  const recordedValues = ownEntries.flatMap(({ label, changes }) => [
    label,
    changes.name?.from,
    changes.email?.from
  ])
  return [...new Set([user.name, user.email, ...recordedValues])]
    .filter((value) => typeof value === 'string')
    .sort((first, second) => second.length - first.length)
}

/** Matches whole words only, so that erasing "Al" leaves "Alarm" intact. */
function createRedactor(identifiers: string[], replacement: string): Redact {
  const alternatives = identifiers.map((text) => text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&'))
  const pattern = new RegExp(
    `(?<![\\p{L}\\p{N}])(?:${alternatives.join('|')})(?![\\p{L}\\p{N}])`,
    'gu'
  )
  return (text) => text.replace(pattern, replacement)
}

function redactChanges(changes: AuditChanges, redact: Redact): AuditChanges {
  return JSON.parse(JSON.stringify(changes), (_key, value: unknown) =>
    typeof value === 'string' ? redact(value) : value
  ) as AuditChanges
}

/** Another user keeps their own name and address, even if these equal the erased user's. */
function redactOtherUserEntry({ id, label, changes }: Entry, redact: Redact): Entry {
  const { name: _name, email: _email, ...otherChanges } = changes
  return { id, label, changes: { ...changes, ...redactChanges(otherChanges, redact) } }
}

function redactEntry({ id, label, changes }: Entry, redact: Redact): Entry {
  return { id, label: redact(label), changes: redactChanges(changes, redact) }
}

function getMentionFilter(identifiers: string[]): SQL {
  const jsonEscaped = identifiers.map((text) => JSON.stringify(text).slice(1, -1))
  const patterns = [...new Set([...identifiers, ...jsonEscaped])].map(
    (text) => `%${text.replace(/[\\%_]/g, '\\$&')}%`
  )
  return sql`${getAuditText(auditEntries)} like any(${sql.param(patterns)}::text[])`
}

/** Replaces the user's names and addresses in every audit entry with `replacement`. */
export async function redactAuditEntries(
  context: Context,
  user: User,
  replacement: string
): Promise<void> {
  const { database } = context
  const identifiers = await listIdentifiers(context, user)
  const redact = createRedactor(identifiers, replacement)
  const { id, label, changes } = auditEntries
  const entries = await database
    .select({ id, label, changes, subjectId: users.id })
    .from(auditEntries)
    .leftJoin(users, eq(users.id, auditEntries.entityId))
    .where(getMentionFilter(identifiers))
  const redactedEntries = entries.map((entry) => {
    const isAboutOtherUser = entry.subjectId !== null && entry.subjectId !== user.id
    return isAboutOtherUser ? redactOtherUserEntry(entry, redact) : redactEntry(entry, redact)
  })
  await database.execute(sql`
    update audit_entries set label = redacted.label, changes = redacted.changes
    from jsonb_to_recordset(${JSON.stringify(redactedEntries)})
      as redacted(id bigint, label text, changes jsonb)
    where audit_entries.id = redacted.id`)
}
