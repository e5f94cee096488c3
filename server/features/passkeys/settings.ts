import { z } from 'zod'

import { listSettingSchema } from '../../lib/listSetting'

const appleAppIdSchema = z.string().regex(/^\w{10}\.[\w.-]+$/, 'must be <team id>.<bundle id>')
const fingerprintSchema = z
  .string()
  .toUpperCase()
  .regex(/^([0-9A-F]{2}:){31}[0-9A-F]{2}$/, 'must be SHA-256 fingerprints, as AB:CD:…')

export const passkeySettings = {
  IOS_APP_IDS: listSettingSchema.pipe(z.array(appleAppIdSchema)),
  ANDROID_PACKAGE: z.string().default('app.oriel.tower'),
  /** Of the certificates that sign the Android app. */
  ANDROID_CERT_FINGERPRINTS: listSettingSchema.pipe(z.array(fingerprintSchema))
}
