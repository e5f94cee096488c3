import Constants from 'expo-constants'
import { Platform } from 'react-native'

/**
 * Under `npm run dev` the server runs on the bundler's host. Returns undefined in an exported
 * bundle, which the server serves itself.
 */
export function getDevServerUrl(): string | undefined {
  const port = process.env.EXPO_PUBLIC_SERVER_PORT
  if (!port) return undefined
  const hostname =
    Platform.OS === 'web' ? location.hostname : Constants.expoConfig?.hostUri?.split(':')[0]
  return `http://${hostname}:${port}`
}
