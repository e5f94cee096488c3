import { createFieldConflict, type ErrorDefinition } from '@oriel/contract/errors'

import type { Context } from '../../context'
import { isConstraintViolation } from '../../db/errors'
import { publishEvent } from '../../lib/realtime/publish'
import type { Topic } from '../../lib/realtime/topics'

export type UniqueField = { constraintName: string; field: string; error: ErrorDefinition }

/** Runs `statement`, and reports a violation of the field's unique constraint as a field conflict. */
export async function writeUniqueField<Result>(
  { constraintName, field, error }: UniqueField,
  statement: PromiseLike<Result>
): Promise<Result> {
  try {
    return await statement
  } catch (cause) {
    throw isConstraintViolation(cause, constraintName) ? createFieldConflict(error, field) : cause
  }
}

/** Makes staff and the people of `companyIds` refetch their offices and companies. */
export async function publishOfficeChange(
  { database }: Context,
  companyIds: (string | null | undefined)[]
): Promise<void> {
  const companyTopics = companyIds.filter(Boolean).map((id): Topic => `company:${id}`)
  const topics: Topic[] = ['staff', ...companyTopics]
  await publishEvent(database, topics, { type: 'office.updated' })
  await publishEvent(database, topics, { type: 'directory.updated' })
}
