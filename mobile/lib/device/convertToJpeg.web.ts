import { PHOTO_MAX_DIMENSION } from '@oriel/contract/photos/routes'

import type { Jpeg } from './convertToJpeg'

/**
 * Encodes once, synchronously. expo-image-manipulator also encodes a PNG at each step, and its
 * `toBlob` calls can take many seconds on a busy machine.
 */
export async function convertToJpeg(uri: string, quality: number): Promise<Jpeg> {
  const image = new Image()
  image.src = uri
  await image.decode()
  const scale = Math.min(1, PHOTO_MAX_DIMENSION / Math.max(image.width, image.height))
  const width = Math.max(1, Math.round(image.width * scale))
  const height = Math.max(1, Math.round(image.height * scale))

  const canvas = Object.assign(document.createElement('canvas'), { width, height })
  const context = canvas.getContext('2d')
  if (!context) throw new Error('canvas has no 2d context')
  // JPEG has no alpha channel, so transparent pixels would turn black.
  context.fillStyle = 'white'
  context.fillRect(0, 0, width, height)
  context.imageSmoothingQuality = 'high'
  context.drawImage(image, 0, 0, width, height)
  return { uri: canvas.toDataURL('image/jpeg', quality), width, height }
}
