import { expect } from '@playwright/test'

import { listAccessibilityViolations } from '../screens/accessibility'
import { scenarios } from '../screens/scenarios'
import { test } from '../screens/scenarioTest'
import { PHONE_VIEWPORT, WIDE_VIEWPORT } from '../support/browserApp'

// Scenarios rotate through the variants. `npm run screenshots` checks every scenario in all four.
const VARIANTS = [
  { viewport: PHONE_VIEWPORT, colorScheme: 'light' },
  { viewport: WIDE_VIEWPORT, colorScheme: 'dark' },
  { viewport: PHONE_VIEWPORT, colorScheme: 'dark' },
  { viewport: WIDE_VIEWPORT, colorScheme: 'light' }
]

// The app restarts for another login and after an interaction, and redraws for another variant.
const cases = scenarios
  .map((scenario, index) => {
    const variantIndex = index % VARIANTS.length
    const sortKey = `${scenario.login} ${Boolean(scenario.interact)} ${variantIndex}`
    return { scenario, variant: VARIANTS[variantIndex], sortKey }
  })
  .sort((a, b) => a.sortKey.localeCompare(b.sortKey))

// One worker runs this file, so that the demo tower is seeded once.
test.describe.configure({ mode: 'default' })

for (const { scenario, variant } of cases) {
  test(`${scenario.name} meets WCAG 2.2 AA`, async ({ openScenario }) => {
    const page = await openScenario(scenario, variant)
    expect(await listAccessibilityViolations(page)).toEqual([])
  })
}
