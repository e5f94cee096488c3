import { AxeBuilder } from '@axe-core/playwright'
import { expect } from '@playwright/test'

import { scenarios } from '../screens/scenarios'
import { openScenario, test } from '../screens/scenarioTest'
import { PHONE_VIEWPORT, WIDE_VIEWPORT } from '../support/browserApp'

const WCAG_22_AA_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa']

// Scenarios rotate through the variants, which covers the shared components in each of them.
const VARIANTS = [
  { viewport: PHONE_VIEWPORT, colorScheme: 'light' },
  { viewport: WIDE_VIEWPORT, colorScheme: 'dark' },
  { viewport: PHONE_VIEWPORT, colorScheme: 'dark' },
  { viewport: WIDE_VIEWPORT, colorScheme: 'light' }
]

for (const [index, scenario] of scenarios.entries()) {
  test(`${scenario.name} meets WCAG 2.2 AA`, async ({ browser, demoServer }) => {
    const problems = []
    const page = await openScenario(
      { browser, server: demoServer, problems },
      scenario,
      VARIANTS[index % VARIANTS.length]
    )
    const { violations } = await new AxeBuilder({ page })
      .setLegacyMode()
      .withTags(WCAG_22_AA_TAGS)
      .analyze()
    await page.context().close()
    expect(
      violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`))
    ).toEqual([])
    expect(problems).toEqual([])
  })
}
