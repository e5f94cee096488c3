import { ApiError, commonErrors, createFieldError } from '@oriel/contract/errors'
import type { PhotoSize } from '@oriel/contract/photos/routes'
import { addMinutes } from '@oriel/contract/time'
import { and, eq, lt, not } from 'drizzle-orm'

import { type Context, runInTransaction } from '../../context'
import { isForeignKeyViolation } from '../../db/errors'
import { getRowOrNotFound } from '../../db/queries'
import { photos } from '../../db/schema/photos'
import type { FileResponse } from '../../lib/http/handlers'
import type { Job } from '../../lib/jobQueue'
import { consumeRateLimit, type RateLimit } from '../../lib/rateLimit'
import type { Viewer } from '../../lib/viewer'
import { encodePhoto } from './encodePhoto'

type PhotoInfo = { id: string; width: number; height: number }

const UPLOADS_PER_USER: RateLimit = { name: 'photo-uploads', maxCount: 300, windowMinutes: 60 }
const UNATTACHED_RETENTION_MINUTES = 24 * 60

const photoInfoColumns = { id: photos.id, width: photos.width, height: photos.height }

export async function storePhoto(
  context: Context,
  viewer: Viewer,
  id: string,
  upload: Buffer
): Promise<PhotoInfo> {
  await consumeRateLimit(context, UPLOADS_PER_USER, viewer.userId)
  const createdAt = context.clock.now()
  const [photo] = await context.database
    .insert(photos)
    .values({ id, uploadedBy: viewer.userId, createdAt, ...(await encodePhoto(upload)) })
    // A retry keeps the first image and restarts its retention period.
    .onConflictDoUpdate({
      target: photos.id,
      set: { createdAt },
      setWhere: eq(photos.uploadedBy, viewer.userId)
    })
    .returning(photoInfoColumns)
  if (!photo) throw new ApiError(commonErrors.id_conflict)
  return photo
}

/** Exempts a photo that `viewer` uploaded from cleanup. Call it before storing a reference. */
export async function attachPhoto(
  { database }: Context,
  viewer: Viewer,
  id: string
): Promise<PhotoInfo> {
  const [photo] = await database
    .update(photos)
    .set({ isAttached: true })
    .where(and(eq(photos.id, id), eq(photos.uploadedBy, viewer.userId)))
    .returning(photoInfoColumns)
  if (!photo) throw createFieldError('photoId')
  return photo
}

/** Checks no access: read `id` from a row that the feature's access rule selected. */
export async function readPhoto(
  { database }: Context,
  id: string | null,
  size: PhotoSize
): Promise<FileResponse> {
  if (id === null) throw new ApiError(commonErrors.not_found)
  const rows = await database
    .select({ content: photos[size] })
    .from(photos)
    .where(eq(photos.id, id))
  return { contentType: 'image/jpeg', content: getRowOrNotFound(rows).content }
}

/** Deletes each of the photos that no row of any feature refers to any more. */
export async function deleteUnreferencedPhotos(context: Context, ids: string[]): Promise<void> {
  for (const id of ids) {
    try {
      await runInTransaction(context, async ({ database }) => {
        await database.delete(photos).where(eq(photos.id, id))
      })
    } catch (error) {
      if (!isForeignKeyViolation(error)) throw error
    }
  }
}

export const deleteUnattachedPhotosJob: Job = {
  name: 'delete-unattached-photos',
  cron: '17 * * * *',
  async run({ database, clock }) {
    const cutoff = addMinutes(clock.now(), -UNATTACHED_RETENTION_MINUTES)
    await database.delete(photos).where(and(not(photos.isAttached), lt(photos.createdAt, cutoff)))
  }
}
