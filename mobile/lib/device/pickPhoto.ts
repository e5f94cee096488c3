import { PHOTO_MAX_DIMENSION } from '@oriel/contract/photos/routes'
import { ImageManipulator, type ImageResult, SaveFormat } from 'expo-image-manipulator'
import * as ImagePicker from 'expo-image-picker'

import { createId } from './createId'
import { saveLocalPhoto } from './files'

export type PhotoSource = 'library' | 'camera'

/** A JPEG in the device's storage. `id` is also its id on the server. */
export type LocalPhoto = { id: string; aspectRatio: number }

export class PermissionDeniedError extends Error {}

/** Decoding applies the EXIF orientation, and encoding writes no metadata, so no location. */
async function convertToJpeg(uri: string): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(uri)
  let image = await context.renderAsync()
  if (Math.max(image.width, image.height) > PHOTO_MAX_DIMENSION) {
    const longestSide = image.width >= image.height ? 'width' : 'height'
    image = await context.resize({ [longestSide]: PHOTO_MAX_DIMENSION }).renderAsync()
  }
  return image.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 })
}

/** Resolves to undefined if the user cancels. The system's library picker needs no permission. */
export async function pickPhoto(source: PhotoSource): Promise<LocalPhoto | undefined> {
  if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
    throw new PermissionDeniedError('camera permission denied')
  }
  const launchPicker =
    source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync
  const asset = (await launchPicker({ mediaTypes: 'images' })).assets?.[0]
  if (!asset) return undefined
  const jpeg = await convertToJpeg(asset.uri)
  const id = createId()
  await saveLocalPhoto(id, jpeg.uri)
  return { id, aspectRatio: jpeg.width / jpeg.height }
}
