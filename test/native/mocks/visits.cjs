// There is no camera under Jest. Tests call the view's `onBarcodeScanned` instead.
jest.mock('expo-camera', () => {
  const permission = { status: 'granted', granted: true, canAskAgain: true }
  const getPermission = async () => permission
  return {
    CameraView: 'CameraView',
    useCameraPermissions: () => [permission, getPermission, getPermission]
  }
})
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn()
}))
