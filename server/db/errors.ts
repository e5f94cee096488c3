import { DrizzleQueryError } from 'drizzle-orm'
import pg from 'pg'

// SQLSTATE classes: connection exception, insufficient resources, operator intervention.
const UNAVAILABLE_CLASSES = ['08', '53', '57']
const FOREIGN_KEY_VIOLATION = '23503'

/** Removes Drizzle's wrapper, whose message contains the bound values. */
export function unwrapQueryError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error
}

export function isConstraintViolation(error: unknown, constraintName: string): boolean {
  const cause = unwrapQueryError(error)
  return cause instanceof pg.DatabaseError && cause.constraint === constraintName
}

export function isForeignKeyViolation(error: unknown): boolean {
  const cause = unwrapQueryError(error)
  return cause instanceof pg.DatabaseError && cause.code === FOREIGN_KEY_VIOLATION
}

/** True if PostgreSQL could not be reached or ended the connection, so a retry may succeed. */
export function isDatabaseUnavailable(error: unknown): boolean {
  const cause = unwrapQueryError(error)
  if (cause instanceof pg.DatabaseError) {
    return UNAVAILABLE_CLASSES.includes(cause.code?.slice(0, 2) ?? '')
  }
  // node-postgres reports a closed or timed-out connection as a plain Error without a code.
  return cause instanceof Error && ('syscall' in cause || /connect|timeout/i.test(cause.message))
}
