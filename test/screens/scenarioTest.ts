import { readdirSync, readFileSync } from 'node:fs'
import { basename } from 'node:path'

import { WEB_APP_DIRECTORY } from '@oriel/server/lib/paths'
import { test as baseTest, expect, type Page } from '@playwright/test'
import { createInstance } from 'i18next'

import { getVisibleText } from '../support/browserApp'
import { startTestServer } from '../support/testServer'
import { createReusablePage } from './reusablePage'
import type { ScreenScenario } from './scenario'

type Variant = {
  viewport: { width: number; height: number }
  locale?: string
  colorScheme?: 'light' | 'dark'
}
type Fixtures = { openScenario: (scenario: ScreenScenario, variant: Variant) => Promise<Page> }

const QUIET_PERIOD_MS = 300

function createTranslator(locale: string) {
  const directory = new URL(`../../mobile/locales/${locale}/`, import.meta.url)
  const areas = readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.json'))
    .map((fileName) => [
      basename(fileName, '.json'),
      JSON.parse(readFileSync(new URL(fileName, directory), 'utf8'))
    ])
  return createInstance().init({
    lng: locale,
    resources: { [locale]: { translation: Object.fromEntries(areas) } },
    interpolation: { escapeValue: false }
  })
}

/** Resolves once no skeleton is shown and the DOM has not changed for `QUIET_PERIOD_MS`. */
export async function waitForStableScreen(page: Page) {
  await page.getByRole('heading').first().waitFor()
  await expect(page.getByTestId('skeleton').filter({ visible: true })).toHaveCount(0)
  await page.evaluate(
    (quietPeriodMs) =>
      new Promise((resolve) => {
        let timer = setTimeout(resolve, quietPeriodMs)
        new MutationObserver(() => {
          clearTimeout(timer)
          timer = setTimeout(resolve, quietPeriodMs)
        }).observe(document.body, { subtree: true, childList: true, characterData: true })
      }),
    QUIET_PERIOD_MS
  )
}

/** A browser test on the demo tower. A worker reuses its server and its pages. */
export const test = baseTest.extend<Fixtures>({
  demoServer: [
    async ({ browserName: _browserName }, provide) => {
      const server = await startTestServer({
        hasDemoActivity: true,
        webAppDirectory: WEB_APP_DIRECTORY
      })
      await provide(server)
      await server.stop()
    },
    { scope: 'worker', timeout: 180_000 }
  ],
  sharedPages: [
    async ({ browser, demoServer }, provide) => {
      const environment = { browser, server: demoServer, problems: [] }
      const pagesByLocale = {}
      await provide({
        problems: environment.problems,
        getPage: async (locale: string) =>
          (pagesByLocale[locale] ??= await createReusablePage(environment, locale))
      })
      for (const { page } of Object.values(pagesByLocale)) await page.context().close()
    },
    { scope: 'worker' }
  ],
  async openScenario({ demoServer, sharedPages }, provide) {
    await provide(async ({ login, path, text, interact }, variant) => {
      const { viewport, locale = 'en', colorScheme = 'light' } = variant
      const { page, openPath, discardAppState } = await sharedPages.getPage(locale)
      const client = login && (await demoServer.getClient(login))
      await client?.call({ method: 'PATCH', path: '/me' }, { body: { locale } })
      await page.setViewportSize(viewport)
      await page.emulateMedia({ colorScheme })
      await openPath(login, typeof path === 'string' ? path : await path(client))
      await expect(page.locator('html')).toHaveAttribute('lang', locale)
      if (locale === 'en') await expect(getVisibleText(page, text).first()).toBeVisible()
      await waitForStableScreen(page)
      if (interact) {
        discardAppState()
        await interact(page, await createTranslator(locale))
        await waitForStableScreen(page)
      }
      return page
    })
    expect(sharedPages.problems.splice(0)).toEqual([])
  }
})
