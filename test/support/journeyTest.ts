import { WEB_APP_DIRECTORY } from '@oriel/server/lib/paths'
import { test as baseTest, type BrowserContextOptions, expect, type Page } from '@playwright/test'

import { TEST_LOGINS } from '../../dev/server/testLogins'
import { getButton, getTextbox, openBrowserApp } from './browserApp'
import { createPagePool } from './pagePool'
import { createSharedServer } from './sharedServer'
import type { TestServer } from './testServer'

type OpenAppOptions = BrowserContextOptions & {
  path?: string
  /** Opens a new context, for changes that outlast a reset: init scripts, the clock or CDP. */
  isIsolated?: boolean
}

type Fixtures = {
  server: TestServer
  openApp: (login?: string, options?: OpenAppOptions) => Promise<Page>
}

/** A browser test on a reset database. It fails on a console error or a request to another host. */
export const test = baseTest.extend<Fixtures>({
  sharedServer: [
    async ({ browserName: _browserName }, provide) => {
      const sharedServer = createSharedServer({ webAppDirectory: WEB_APP_DIRECTORY })
      await provide(sharedServer)
      await sharedServer.stop()
    },
    { scope: 'worker' }
  ],
  server: async ({ sharedServer }, provide) => provide(await sharedServer.acquire()),
  pagePool: [({ browser }, provide) => provide(createPagePool(browser)), { scope: 'worker' }],
  async openApp({ browser, server, pagePool }, provide) {
    const { problems } = pagePool
    await provide((login, { isIsolated, ...options } = {}) => {
      const { path, viewport, ...contextOptions } = options
      return isIsolated || Object.keys(contextOptions).length > 0
        ? openBrowserApp({ browser, server, problems }, login, options)
        : pagePool.openApp(server, login, { path, viewport })
    })
    await pagePool.releaseAll(server)
    expect(problems.splice(0)).toEqual([])
  }
})

export async function signInWithCode(page: Page, server: TestServer, login: string) {
  const email = TEST_LOGINS[login] ?? login
  await getTextbox(page, 'Work e-mail').fill(email)
  await getButton(page, 'Send me a code').click()
  await getTextbox(page, 'Six-digit code').waitFor()
  await getTextbox(page, 'Six-digit code').fill(server.getSignInCode(email))
}

export async function signOut(page: Page) {
  await page.getByRole('tab', { name: 'More' }).click()
  await getButton(page, 'Sign out').click()
  await getButton(page.getByRole('dialog'), 'Sign out').click()
}
