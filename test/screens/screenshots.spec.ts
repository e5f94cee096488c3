import { mkdirSync } from 'node:fs'
import { fileURLToPath } from 'node:url'

import { expect } from '@playwright/test'
import sharp from 'sharp'

import { scenarios } from './scenarios'
import { openScenario, test, waitForStableScreen } from './scenarioTest'

const OUTPUT_DIRECTORY = fileURLToPath(new URL('../output/screenshots', import.meta.url))
const HEIGHT = 844
const GAP = 16

const ALL_VARIANTS = [320, 390, 1440].flatMap((width) =>
  ['en', 'de'].map((locale) => `${width}-${locale}`)
)
/** For example `390-en,320-de`. Each variant is captured in light and in dark. */
const VARIANTS = process.env.SCREENSHOT_VARIANTS?.split(',') ?? ALL_VARIANTS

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
  test(scenario.name, async ({ browser, demoServer }) => {
    const directory = `${OUTPUT_DIRECTORY}/${scenario.name}`
    mkdirSync(directory, { recursive: true })
    const problems = []
    const columns = []
    for (const variant of VARIANTS) {
      const width = parseInt(variant)
      const options = { locale: variant.slice(-2), viewport: { width, height: HEIGHT } }
      const page = await openScenario({ browser, server: demoServer, problems }, scenario, options)
      const light = await page.screenshot({ path: `${directory}/${variant}-light.png` })
      await page.emulateMedia({ colorScheme: 'dark' })
      await waitForStableScreen(page)
      const dark = await page.screenshot({ path: `${directory}/${variant}-dark.png` })
      columns.push({ width, images: [light, dark] })
      await page.context().close()
    }
    await writeContactSheet(scenario.name, columns)
    expect(problems).toEqual([])
  })
}
