import type { Browser } from '@playwright/test'

import { addSessionCookie, createAppContext } from '../support/browserApp'
import type { TestServer } from '../support/testServer'

/** A page that keeps the app running between screens, because loading it is the main cost. */
export async function createReusablePage(
  { browser, server, problems }: { browser: Browser; server: TestServer; problems: string[] },
  locale: string
) {
  const context = await createAppContext(browser, problems, { locale, reducedMotion: 'reduce' })
  const page = await context.newPage()
  let runningLogin: string | undefined

  async function loadApp(login: string | undefined, url: string) {
    await context.setOffline(false)
    await page.unrouteAll()
    // The app must be closed before its storage is replaced.
    await page.goto(`${server.url}/health`)
    const items = login ? await addSessionCookie(context, server, login) : {}
    await page.evaluate((items) => {
      localStorage.clear()
      Object.assign(localStorage, items)
    }, items)
    await page.mouse.move(0, 0)
    await page.goto(url)
    runningLogin = login
  }

  async function changeAddress(url: string) {
    await page.evaluate((url) => {
      history.pushState(null, '', url)
      dispatchEvent(new PopStateEvent('popstate'))
      return new Promise(requestAnimationFrame)
    }, url)
  }

  return {
    page,
    openPath(login: string | undefined, path: string) {
      const url = `${server.url}/app${path}`
      return login && login === runningLogin ? changeAddress(url) : loadApp(login, url)
    },
    /** Makes the next `openPath` start the app with empty storage. */
    discardAppState() {
      runningLogin = undefined
    }
  }
}
