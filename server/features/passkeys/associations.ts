import type { passkeyRoutes } from '@oriel/contract/passkeys/routes'
import type { RouteOutput } from '@oriel/contract/route'

import type { Settings } from '../../lib/settings'

/** Returns every origin that a passkey's client data may name. */
export function getPasskeyOrigins(settings: Settings): string[] {
  const iosOrigin = `https://${new URL(settings.PUBLIC_URL).hostname}`
  const androidOrigins = settings.ANDROID_CERT_FINGERPRINTS.map((fingerprint) => {
    const hash = Buffer.from(fingerprint.replaceAll(':', ''), 'hex')
    return `android:apk-key-hash:${hash.toString('base64url')}`
  })
  return [settings.PUBLIC_URL, ...settings.APP_ORIGINS, iosOrigin, ...androidOrigins]
}

export function getAppleAssociation(
  settings: Settings
): RouteOutput<typeof passkeyRoutes.getAppleAssociation> {
  return { webcredentials: { apps: settings.IOS_APP_IDS } }
}

export function getAndroidAssociation(
  settings: Settings
): RouteOutput<typeof passkeyRoutes.getAndroidAssociation> {
  if (settings.ANDROID_CERT_FINGERPRINTS.length === 0) return []
  return [
    {
      relation: [
        'delegate_permission/common.handle_all_urls',
        'delegate_permission/common.get_login_creds'
      ],
      target: {
        namespace: 'android_app',
        package_name: settings.ANDROID_PACKAGE,
        sha256_cert_fingerprints: settings.ANDROID_CERT_FINGERPRINTS
      }
    }
  ]
}
