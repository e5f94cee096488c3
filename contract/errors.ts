import { z } from 'zod'

import type { FieldErrors } from './validation'

export type ErrorDefinition = { status: number; code: string; message: string }

export const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
  details: z.record(z.string(), z.unknown()).optional()
})
export type ErrorBody = z.infer<typeof errorBodySchema>

/** Builds error definitions from `{ code: [status, message] }`. */
export function defineErrors<Code extends string>(
  table: Record<Code, [status: number, message: string]>
): Record<Code, ErrorDefinition> {
  const entries = Object.entries<[number, string]>(table)
  return Object.fromEntries(
    entries.map(([code, [status, message]]) => [code, { status, code, message }])
  ) as Record<Code, ErrorDefinition>
}

export const commonErrors = defineErrors({
  invalid_input: [400, 'Some fields are not valid'],
  unauthenticated: [401, 'Sign in to continue'],
  forbidden: [403, 'You do not have access to this'],
  not_found: [404, 'Not found'],
  id_conflict: [409, 'This id cannot be used'],
  payload_too_large: [413, 'The request body is too large'],
  unsupported_media_type: [415, 'The content type is not supported'],
  rate_limited: [429, 'Too many attempts; try again later'],
  internal_error: [500, 'Something went wrong on our side'],
  unavailable: [503, 'The service is temporarily unavailable']
})

/** Thrown by server operations, and by the API client for a non-2xx response. */
export class ApiError extends Error {
  readonly status: number
  readonly code: string
  readonly fields?: FieldErrors
  readonly details?: Record<string, unknown>

  constructor(definition: ErrorDefinition, extra: Pick<ErrorBody, 'fields' | 'details'> = {}) {
    super(definition.message)
    this.status = definition.status
    this.code = definition.code
    this.fields = extra.fields
    this.details = extra.details
  }
}

export function isApiError(error: unknown, definition: ErrorDefinition): error is ApiError {
  return error instanceof ApiError && error.code === definition.code
}

/** Throws `invalid_input` unless `fields` is empty. For rules that need the clock or stored rows. */
export function assertNoFieldErrors(fields: FieldErrors): void {
  if (Object.keys(fields).length > 0) throw new ApiError(commonErrors.invalid_input, { fields })
}

/** Returns an `invalid_input` error that a form shows under `field`. */
export function createFieldError(field: string, code = 'invalid'): ApiError {
  return new ApiError(commonErrors.invalid_input, { fields: { [field]: code } })
}

/** Like `createFieldError`, with the status, code and message of `error`. */
export function createFieldConflict(error: ErrorDefinition, field: string): ApiError {
  return new ApiError(error, { fields: { [field]: error.code } })
}
