import { ImageManipulator } from 'expo-image-manipulator'
import * as ImagePicker from 'expo-image-picker'

import { saveLocalPhoto } from '@/lib/device/files'
import { PermissionDeniedError, pickPhoto } from '@/lib/device/pickPhoto'

jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn()
}))
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' }
}))
jest.mock('@/lib/device/files', () => ({ saveLocalPhoto: jest.fn() }))

/** Resizes by one dimension like the native module, and names a saved file after its content. */
function createManipulatorContext(width: number, height: number) {
  return {
    resize(size) {
      const scale = size.width ? size.width / width : size.height / height
      return createManipulatorContext(Math.round(width * scale), Math.round(height * scale))
    },
    renderAsync: async () => ({
      width,
      height,
      saveAsync: async ({ format }) => ({
        width,
        height,
        uri: `file:///${width}x${height}.${format}`
      })
    })
  }
}

test.each([
  [3024, 4032, '1200x1600'],
  [4032, 3024, '1600x1200'],
  [800, 600, '800x600']
])('a %i x %i HEIC is saved as a %s JPEG', async (width, height, expectedSize) => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({
    assets: [{ uri: 'file:///photo.heic', mimeType: 'image/heic' }]
  })
  ImageManipulator.manipulate.mockReturnValue(createManipulatorContext(width, height))

  const photo = await pickPhoto('library')

  expect(saveLocalPhoto).toHaveBeenLastCalledWith(photo.id, `file:///${expectedSize}.jpeg`)
})

test('the camera is not opened after a refused permission', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false })
  await expect(pickPhoto('camera')).rejects.toBeInstanceOf(PermissionDeniedError)
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled()
})
