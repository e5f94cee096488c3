const colors = require('./constants/colors.json')
const { version } = require('./package.json')

const serverUrl = process.env.ORIEL_SERVER_URL
const applicationId = process.env.ORIEL_APP_ID ?? 'app.oriel.tower'

// Absolute paths, because the dev workspace re-exports this file.
const resolveAsset = (name) => require.resolve(`./assets/${name}`)

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Oriel',
  slug: 'oriel',
  scheme: 'oriel',
  version,
  platforms: ['ios', 'android', 'web'],
  icon: resolveAsset('icon.png'),
  userInterfaceStyle: 'automatic',
  // The English permission texts are options of the plugins below.
  locales: {
    de: {
      ios: {
        NSCameraUsageDescription:
          'Oriel verwendet die Kamera, um Fotos für das Gebäudeteam aufzunehmen und Ausweise zu scannen.',
        NSPhotoLibraryUsageDescription:
          'Oriel hängt die von Ihnen ausgewählten Fotos an Nachrichten und Anfragen an.'
      }
    }
  },
  ios: {
    bundleIdentifier: applicationId,
    supportsTablet: true,
    associatedDomains: serverUrl ? [`webcredentials:${new URL(serverUrl).hostname}`] : []
  },
  android: {
    package: applicationId,
    allowBackup: false,
    // Expo's template requests it, and the app draws over no other app.
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    googleServicesFile: process.env.ORIEL_GOOGLE_SERVICES_FILE,
    adaptiveIcon: { foregroundImage: resolveAsset('mark.png'), backgroundColor: colors.light.hero }
  },
  web: { output: 'single', favicon: resolveAsset('favicon.png'), themeColor: colors.light.hero },
  experiments: { baseUrl: process.env.ORIEL_WEB_BASE_URL },
  extra: { serverUrl },
  plugins: [
    'expo-font',
    'expo-image',
    'expo-web-browser',
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-localization', { supportedLocales: ['en', 'de'] }],
    [
      'expo-notifications',
      { icon: resolveAsset('notification-icon.png'), color: colors.light.brass }
    ],
    [
      'expo-splash-screen',
      { image: resolveAsset('mark.png'), imageWidth: 220, backgroundColor: colors.light.hero }
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Oriel attaches the photos you choose to messages and requests.',
        microphonePermission: false
      }
    ],
    [
      'expo-camera',
      {
        cameraPermission:
          'Oriel uses the camera to take photos for the building team and to scan passes.',
        microphonePermission: false,
        recordAudioAndroid: false
      }
    ]
  ]
}
