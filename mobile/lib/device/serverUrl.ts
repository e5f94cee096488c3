import Constants from 'expo-constants'

export function getServerUrl(): string {
  const serverUrl: unknown = Constants.expoConfig?.extra?.serverUrl
  if (typeof serverUrl !== 'string') throw new Error('ORIEL_SERVER_URL was not set for this build')
  return new URL(serverUrl).origin
}
