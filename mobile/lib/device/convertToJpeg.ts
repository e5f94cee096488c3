import { PHOTO_MAX_DIMENSION } from '@oriel/contract/photos/routes'
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'

export type Jpeg = { uri: string; width: number; height: number }

/** Decoding applies the EXIF orientation, and encoding writes no metadata, so no location. */
export async function convertToJpeg(uri: string, quality: number): Promise<Jpeg> {
  const context = ImageManipulator.manipulate(uri)
  let image = await context.renderAsync()
  if (Math.max(image.width, image.height) > PHOTO_MAX_DIMENSION) {
    const longestSide = image.width >= image.height ? 'width' : 'height'
    image = await context.resize({ [longestSide]: PHOTO_MAX_DIMENSION }).renderAsync()
  }
  return image.saveAsync({ format: SaveFormat.JPEG, compress: quality })
}
