import { readFileSync } from 'node:fs'
import { createRequire } from 'node:module'

import { expect, type Locator } from '@playwright/test'
import sharp from 'sharp'
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader'

const QUIET_ZONE_MODULES = 4

// Without `wasmBinary` the decoder downloads itself from a CDN.
prepareZXingModule({
  overrides: {
    wasmBinary: readFileSync(
      createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm')
    )
  }
})

/** Returns the lowest luminance in the four modules around the code at `position`. */
async function getQuietZoneMinimum(png: Buffer, { topLeft, bottomRight }, moduleCount: number) {
  const margin = Math.round((QUIET_ZONE_MODULES * (bottomRight.x - topLeft.x)) / moduleCount)
  const { data, info } = await sharp(png)
    .removeAlpha()
    .greyscale()
    .raw()
    .toBuffer({ resolveWithObject: true })
  let minimum = 255
  for (let y = topLeft.y - margin; y < bottomRight.y + margin; y++) {
    for (let x = topLeft.x - margin; x < bottomRight.x + margin; x++) {
      const distance = Math.max(topLeft.x - x, x - bottomRight.x, topLeft.y - y, y - bottomRight.y)
      // The pixels next to the code are antialiased.
      if (distance > 1) minimum = Math.min(minimum, data[y * info.width + x] ?? 0)
    }
  }
  return minimum
}

/** Asserts that `qrCode` is dark on white with a four-module margin, and returns its payload. */
export async function decodeDrawnQrCode(qrCode: Locator) {
  await qrCode.locator('svg').waitFor()
  const png = await qrCode.screenshot()
  const [{ text, position, symbol }] = await readBarcodes(png, {
    formats: ['QRCode'],
    tryInvert: false
  })
  expect(await getQuietZoneMinimum(png, position, symbol.width)).toBeGreaterThan(200)
  return text
}
