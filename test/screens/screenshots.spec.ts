import { mkdirSync } from 'node:fs'
import { fileURLToPath } from 'node:url'

import { expect } from '@playwright/test'
import sharp from 'sharp'

import { listAccessibilityViolations } from './accessibility'
import { scenarios } from './scenarios'
import { test, waitForStableScreen } from './scenarioTest'

const OUTPUT_DIRECTORY = fileURLToPath(new URL('../output/screenshots', import.meta.url))
const HEIGHT = 844
const GAP = 16

const ALL_VARIANTS = ['en', 'de'].flatMap((locale) =>
  [320, 390, 1440].map((width) => `${width}-${locale}`)
)
/** For example `390-en,320-de`. Each variant is captured in light and in dark. */
const VARIANTS = process.env.SCREENSHOT_VARIANTS?.split(',') ?? ALL_VARIANTS
const ACCESSIBILITY_VARIANTS = ['320-de', '1440-en']

/** Writes one overview of a scenario: a column per variant, light above dark. */
async function writeContactSheet(name: string, columns) {
  let left = GAP
  const tiles = columns.flatMap(({ width, images }) => {
    const columnTiles = images.map((input, row) => ({
      input,
      left,
      top: GAP + row * (HEIGHT + GAP)
    }))
    left += width + GAP
    return columnTiles
  })
  await sharp({
    create: { width: left, height: 2 * HEIGHT + 3 * GAP, channels: 3, background: 'darkgray' }
  })
    .composite(tiles)
    .toFile(`${OUTPUT_DIRECTORY}/${name}.png`)
}

for (const scenario of scenarios) {
  test(scenario.name, async ({ openScenario }) => {
    const directory = `${OUTPUT_DIRECTORY}/${scenario.name}`
    mkdirSync(directory, { recursive: true })
    const violations = []
    const columns = []
    for (const variant of VARIANTS) {
      const width = parseInt(variant)
      const options = { locale: variant.slice(-2), viewport: { width, height: HEIGHT } }
      const page = await openScenario(scenario, options)
      const images = []
      for (const colorScheme of ['light', 'dark'] as const) {
        await page.emulateMedia({ colorScheme })
        await waitForStableScreen(page)
        images.push(await page.screenshot({ path: `${directory}/${variant}-${colorScheme}.png` }))
        if (!ACCESSIBILITY_VARIANTS.includes(variant)) continue
        const lines = await listAccessibilityViolations(page)
        violations.push(...lines.map((line) => `${variant}-${colorScheme} ${line}`))
      }
      columns.push({ width, images })
    }
    await writeContactSheet(scenario.name, columns)
    expect(violations).toEqual([])
  })
}
