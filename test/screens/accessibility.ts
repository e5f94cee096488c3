import { readFileSync } from 'node:fs'
import { createRequire } from 'node:module'

import type { Page } from '@playwright/test'

const AXE_PATH = createRequire(import.meta.url).resolve('axe-core/axe.min.js')
const AXE_OPTIONS = {
  runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'],
  resultTypes: ['violations'],
  // The report names an element by its HTML.
  selectors: false
}

/** Returns a line for each element of `page` that fails one of axe's WCAG 2.2 AA rules. */
export async function listAccessibilityViolations(page: Page): Promise<string[]> {
  if (!(await page.evaluate(() => 'axe' in window))) {
    await page.evaluate(readFileSync(AXE_PATH, 'utf8'))
  }
  return page.evaluate(async (options) => {
    const { violations } = await window.axe.run(options)
    return violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`)
    )
  }, AXE_OPTIONS)
}
