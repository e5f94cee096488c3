import { z } from 'zod'

import { defineErrors } from '../errors'
import { idParamsSchema } from '../fields'
import { ALL_ROLES } from '../roles'
import { defineRoutes } from '../route'

export const PHOTO_MAX_DIMENSION = 1600
export const PHOTO_MAX_BYTES = 10 * 1024 * 1024
export const PHOTO_MAX_PIXELS = 50_000_000

export const photoErrors = defineErrors({
  photo_unreadable: [400, 'The file is not a JPEG, PNG or WebP image of at most 50 megapixels']
})

/** The query of every route that serves a photo. */
export const photoQuerySchema = z.object({ size: z.enum(['full', 'thumbnail']).default('full') })
export type PhotoSize = z.output<typeof photoQuerySchema>['size']

export const photoRoutes = defineRoutes({
  uploadPhoto: {
    method: 'PUT',
    path: '/photos/:id',
    summary: 'Upload a photo under a client-generated id, to attach to a message or a request',
    access: ALL_ROLES,
    params: idParamsSchema,
    upload: { maxBytes: PHOTO_MAX_BYTES },
    response: z.object({ id: z.string(), width: z.int(), height: z.int() })
  }
})
