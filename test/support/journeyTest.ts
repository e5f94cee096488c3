import { WEB_APP_DIRECTORY } from '@oriel/server/lib/paths'
import { test as baseTest, expect, type Page } from '@playwright/test'

import { TEST_LOGINS } from '../../dev/server/testLogins'
import { getButton, getTextbox, type OpenAppOptions, openBrowserApp } from './browserApp'
import { createSharedServer } from './sharedServer'
import type { TestServer } from './testServer'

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
  async openApp({ browser, server }, provide) {
    const problems = []
    await provide((login, options) => openBrowserApp({ browser, server, problems }, login, options))
    await Promise.all(browser.contexts().map((context) => context.close()))
    expect(problems).toEqual([])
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
