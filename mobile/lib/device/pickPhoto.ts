import * as ImagePicker from 'expo-image-picker'

import { convertToJpeg } from './convertToJpeg'
import { createId } from './createId'
import { saveLocalPhoto } from './files'

export type PhotoSource = 'library' | 'camera'

/** A JPEG in the device's storage. `id` is also its id on the server. */
export type LocalPhoto = { id: string; aspectRatio: number }

export class PermissionDeniedError extends Error {}

const JPEG_QUALITY = 0.85

/** Resolves to undefined if the user cancels. The system's library picker needs no permission. */
export async function pickPhoto(source: PhotoSource): Promise<LocalPhoto | undefined> {
  if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
    throw new PermissionDeniedError('camera permission denied')
  }
  const launchPicker =
    source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync
  const asset = (await launchPicker({ mediaTypes: 'images' })).assets?.[0]
  if (!asset) return undefined
  const jpeg = await convertToJpeg(asset.uri, JPEG_QUALITY)
  const id = createId()
  await saveLocalPhoto(id, jpeg.uri)
  return { id, aspectRatio: jpeg.width / jpeg.height }
}
