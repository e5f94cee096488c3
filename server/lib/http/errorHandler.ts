import { ApiError, commonErrors } from '@oriel/contract/errors'
import { getFieldErrors } from '@oriel/contract/validation'
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify'
import { z } from 'zod'

import { isDatabaseUnavailable } from '../../db/errors'

function toApiError(error: FastifyError | ApiError): ApiError {
  if (error instanceof ApiError) return error
  const { statusCode = 500 } = error
  if (statusCode === 400 && error instanceof z.ZodError) {
    return new ApiError(commonErrors.invalid_input, { fields: getFieldErrors(error) })
  }
  if (statusCode < 500) {
    const definition = Object.values(commonErrors).find(({ status }) => status === statusCode)
    return new ApiError(definition ?? commonErrors.invalid_input)
  }
  return new ApiError(
    isDatabaseUnavailable(error) ? commonErrors.unavailable : commonErrors.internal_error
  )
}

export function sendError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply
): void {
  const { status, code, message, fields, details } = toApiError(error)
  if (status >= 500) request.log.error({ err: error, req: request }, 'request failed')
  reply.status(status).type('application/json').send({ code, message, fields, details })
}
