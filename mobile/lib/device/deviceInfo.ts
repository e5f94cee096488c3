import { DEVICE_NAME_MAX_LENGTH } from '@oriel/contract/auth/schemas'
import { requireOptionalNativeModule } from 'expo'
import * as Device from 'expo-device'

/** The name under which this device is listed among the user's signed-in devices. */
export function getDeviceName(): string | undefined {
  return Device.modelName?.slice(0, DEVICE_NAME_MAX_LENGTH)
}

/** False in Expo Go, which lacks the native module of react-native-passkeys. */
export function arePasskeysSupported(): boolean {
  const nativeModule = requireOptionalNativeModule<{ isSupported: () => boolean }>(
    'ReactNativePasskeys'
  )
  return nativeModule?.isSupported() ?? false
}
