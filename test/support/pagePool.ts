import type { Browser, Page } from '@playwright/test'

import { createAppContext, loadApp, PHONE_VIEWPORT, resetPage } from './browserApp'

/** Lends a worker's pages to its tests. A used page has the app's scripts cached and compiled. */
export function createPagePool(browser: Browser) {
  const problems: string[] = []
  const pages: Page[] = []
  let lentCount = 0

  async function openApp(server, login?: string, { path = '/', viewport = PHONE_VIEWPORT } = {}) {
    const index = lentCount++
    pages[index] ??= await (
      await createAppContext(browser, problems, { reducedMotion: 'reduce' })
    ).newPage()
    const page = pages[index]
    if (!page.url().startsWith(`${server.url}/`)) await resetPage(page, server)
    await page.setViewportSize(viewport)
    await page.emulateMedia({ colorScheme: 'light' })
    await loadApp(page, server, login, path)
    return page
  }

  /** Resets the lent pages, and closes the contexts that a test opened outside the pool. */
  async function releaseAll(server) {
    for (const page of pages.slice(0, lentCount)) await resetPage(page, server)
    lentCount = 0
    for (const context of browser.contexts()) {
      if (!pages.some((page) => page.context() === context)) await context.close()
    }
  }

  return { problems, openApp, releaseAll }
}
