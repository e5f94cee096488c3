import type { z } from 'zod'

/** Maps a field path to an error code with an optional limit: `required`, `too_long:80`. */
export type FieldErrors = Record<string, string>

/** The zod error map of forms and of the server. A schema's own message is used as its code. */
export function getFieldErrorCode(issue: z.core.$ZodRawIssue): string {
  if (issue.input === undefined || issue.input === null || issue.input === '') return 'required'
  if (issue.code === 'too_big') {
    if (issue.origin === 'string') return `too_long:${issue.maximum}`
    return `${issue.origin === 'array' ? 'too_many' : 'too_large'}:${issue.maximum}`
  }
  if (issue.code === 'too_small') {
    const isNumeric = issue.origin === 'number' || issue.origin === 'int'
    return isNumeric ? `too_small:${issue.minimum}` : 'required'
  }
  return 'invalid'
}

export function getFieldErrors(error: z.ZodError): FieldErrors {
  const fields: FieldErrors = {}
  for (const issue of error.issues) fields[issue.path.join('.') || 'root'] ??= issue.message
  return fields
}
