import { test as baseTest, expect, type Page } from '@playwright/test'

import { TEST_LOGINS } from '../../dev/server/testLogins'
import {
  getButton,
  getTextbox,
  type OpenAppOptions,
  openBrowserApp,
  WEB_APP_DIRECTORY
} from './browserApp'
import { acquireDatabase, releaseDatabase } from './databasePool'
import { startTestServer, type TestServer } from './testServer'

type Fixtures = {
  serverOptions: Parameters<typeof startTestServer>[0]
  server: TestServer
  openApp: (login?: string, options?: OpenAppOptions) => Promise<Page>
}

/** A browser test with its own server. It fails on a console error or a request to another host. */
export const test = baseTest.extend<Fixtures>({
  serverOptions: [{}, { option: true }],
  async server({ serverOptions }, provide) {
    const databaseUrl = await acquireDatabase()
    const server = await startTestServer({
      databaseUrl,
      webAppDirectory: WEB_APP_DIRECTORY,
      ...serverOptions
    })
    await provide(server)
    await server.stop()
    releaseDatabase(databaseUrl)
  },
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
