import { ApiError } from '@oriel/contract/errors'
import { PHOTO_MAX_DIMENSION, PHOTO_MAX_PIXELS, photoErrors } from '@oriel/contract/photos/routes'
import sharp, { type OutputInfo } from 'sharp'

const THUMBNAIL_MAX_DIMENSION = 560

export type EncodedPhoto = { width: number; height: number; full: Buffer; thumbnail: Buffer }

// Uploaded bytes reach these three decoders only, and not the SVG, TIFF or HEIF ones.
sharp.block({ operation: ['VipsForeignLoad'] })
sharp.unblock({
  operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer']
})

// sharp writes no metadata by default, which removes the location.
function encodeJpeg(
  input: Buffer,
  maxDimension: number
): Promise<{ data: Buffer; info: OutputInfo }> {
  return sharp(input, { autoOrient: true, limitInputPixels: PHOTO_MAX_PIXELS })
    .resize(maxDimension, maxDimension, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 82 })
    .toBuffer({ resolveWithObject: true })
}

export async function encodePhoto(upload: Buffer): Promise<EncodedPhoto> {
  try {
    const { data, info } = await encodeJpeg(upload, PHOTO_MAX_DIMENSION)
    const thumbnail = await encodeJpeg(data, THUMBNAIL_MAX_DIMENSION)
    return { width: info.width, height: info.height, full: data, thumbnail: thumbnail.data }
  } catch {
    throw new ApiError(photoErrors.photo_unreadable)
  }
}
