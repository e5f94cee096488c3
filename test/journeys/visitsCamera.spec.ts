import { rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

import { expect } from '@playwright/test'
import sharp from 'sharp'

import { createVisit, CURRENT_WINDOW } from '../fixtures/visits'
import { getVisibleText } from '../support/browserApp'
import { CHROMIUM_LAUNCH_OPTIONS } from '../support/chromium'
import { test } from '../support/journeyTest'

// One JPEG is a valid Motion JPEG stream. Chromium reads the file when a page opens the camera.
const VIDEO_PATH = join(tmpdir(), `oriel-camera-${process.pid}.mjpeg`)

test.use({
  launchOptions: {
    ...CHROMIUM_LAUNCH_OPTIONS,
    args: [
      ...CHROMIUM_LAUNCH_OPTIONS.args,
      '--use-fake-device-for-media-stream',
      '--use-fake-ui-for-media-stream',
      `--use-file-for-fake-video-capture=${VIDEO_PATH}`
    ]
  }
})
test.afterEach(() => rm(VIDEO_PATH, { force: true }))

test('the camera scans the QR code that the app drew', async ({ openApp, server }) => {
  const { id } = await createVisit(server, CURRENT_WINDOW)
  const host = await openApp('member', { path: `/visitors/${id}` })
  const qrCode = host.getByRole('img', { name: 'QR code of the pass' })
  await qrCode.locator('svg').waitFor()
  await sharp(await qrCode.screenshot())
    .rotate(8, { background: 'gray' })
    .resize(640, 480, { fit: 'contain', background: 'gray' })
    .jpeg()
    .toFile(VIDEO_PATH)

  const staff = await openApp('reception', { path: '/scanner', permissions: ['camera'] })

  await expect(getVisibleText(staff, 'Jonas Weber has been told.')).toBeVisible()
  await expect(getVisibleText(host, /^Arrived at 09:/)).toBeVisible()
})
