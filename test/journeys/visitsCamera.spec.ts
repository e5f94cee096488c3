import { rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

import { chromium, expect } from '@playwright/test'
import sharp from 'sharp'

import { createVisit, CURRENT_WINDOW } from '../fixtures/visits'
import { getVisibleText, openBrowserApp } from '../support/browserApp'
import { CHROMIUM_LAUNCH_OPTIONS } from '../support/chromium'
import { test as journeyTest } from '../support/journeyTest'

// One JPEG is a valid Motion JPEG stream. Chromium reads the file when a page opens the camera.
const VIDEO_PATH = join(tmpdir(), `oriel-camera-${process.pid}.mjpeg`)

// A second browser starts faster than the new worker that other `launchOptions` would need.
const test = journeyTest.extend({
  async openScanner({ server }, provide) {
    const browser = await chromium.launch({
      ...CHROMIUM_LAUNCH_OPTIONS,
      args: [
        ...CHROMIUM_LAUNCH_OPTIONS.args,
        '--use-fake-device-for-media-stream',
        '--use-fake-ui-for-media-stream',
        `--use-file-for-fake-video-capture=${VIDEO_PATH}`
      ]
    })
    const problems = []
    const options = { path: '/scanner', permissions: ['camera'] }
    await provide(() => openBrowserApp({ browser, server, problems }, 'reception', options))
    await browser.close()
    await rm(VIDEO_PATH, { force: true })
    expect(problems).toEqual([])
  }
})

test('the camera scans the QR code that the app drew', async ({ openApp, openScanner, server }) => {
  const { id } = await createVisit(server, CURRENT_WINDOW)
  const host = await openApp('member', { path: `/visitors/${id}` })
  const qrCode = host.getByRole('img', { name: 'QR code of the pass' })
  await qrCode.locator('svg').waitFor()
  await sharp(await qrCode.screenshot())
    .rotate(8, { background: 'gray' })
    .resize(640, 480, { fit: 'contain', background: 'gray' })
    .jpeg()
    .toFile(VIDEO_PATH)

  const staff = await openScanner()

  await expect(getVisibleText(staff, 'Jonas Weber has been told.')).toBeVisible()
  await expect(getVisibleText(host, /^Arrived at 09:/)).toBeVisible()
})
