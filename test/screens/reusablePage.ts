import type { Browser } from '@playwright/test'

import { createAppContext, loadApp, resetPage } from '../support/browserApp'
import type { TestServer } from '../support/testServer'

/** A page that keeps the app running between screens, because loading it is the main cost. */
export async function createReusablePage(
  { browser, server, problems }: { browser: Browser; server: TestServer; problems: string[] },
  locale: string
) {
  const context = await createAppContext(browser, problems, { locale, reducedMotion: 'reduce' })
  const page = await context.newPage()
  let runningLogin: string | undefined

  async function changeAddress(url: string) {
    await page.evaluate((url) => {
      history.pushState(null, '', url)
      dispatchEvent(new PopStateEvent('popstate'))
      return new Promise(requestAnimationFrame)
    }, url)
  }

  return {
    page,
    async openPath(login: string | undefined, path: string) {
      if (login && login === runningLogin) return changeAddress(`${server.url}/app${path}`)
      await resetPage(page, server)
      await loadApp(page, server, login, path)
      runningLogin = login
    },
    /** Makes the next `openPath` start the app with empty storage. */
    discardAppState() {
      runningLogin = undefined
    }
  }
}
