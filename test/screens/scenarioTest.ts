import { readdirSync, readFileSync } from 'node:fs'
import { basename } from 'node:path'

import { test as baseTest, expect, type Page } from '@playwright/test'
import { createInstance } from 'i18next'

import { getVisibleText, openBrowserApp, WEB_APP_DIRECTORY } from '../support/browserApp'
import { startTestServer, type TestServer } from '../support/testServer'
import type { ScreenScenario } from './scenario'

/** A browser test on the demo tower, with one server per worker. */
export const test = baseTest.extend<object, { demoServer: TestServer }>({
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
  ]
})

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

/** Resolves once no skeleton is shown and the DOM has not changed for a moment. */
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
    400
  )
}

export async function openScenario(
  environment,
  scenario: ScreenScenario,
  { locale = 'en', ...contextOptions } = {}
) {
  const { login, path, text, interact } = scenario
  const client = login && (await environment.server.getClient(login))
  await client?.call({ method: 'PATCH', path: '/me' }, { body: { locale } })
  const page = await openBrowserApp(environment, login, {
    path: typeof path === 'string' ? path : await path(client),
    locale,
    reducedMotion: 'reduce',
    ...contextOptions
  })
  if (locale === 'en') await expect(getVisibleText(page, text).first()).toBeVisible()
  await waitForStableScreen(page)
  if (interact) {
    await interact(page, await createTranslator(locale))
    await waitForStableScreen(page)
  }
  return page
}
