import type { Browser, BrowserContext, BrowserContextOptions, Page } from '@playwright/test'

export const PHONE_VIEWPORT = { width: 390, height: 844 }
export const WIDE_VIEWPORT = { width: 1440, height: 900 }

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '']
// Chromium logs every non-2xx response and failed connection, which journeys cause on purpose.
const NETWORK_LOG_LINE = /^(Failed to load resource|WebSocket connection to)/

type OpenAppOptions = BrowserContextOptions & { path?: string }

/** Console errors and requests to another host are appended to `problems`. */
export async function createAppContext(
  browser: Browser,
  problems: string[],
  contextOptions: BrowserContextOptions
) {
  const context = await browser.newContext({
    viewport: PHONE_VIEWPORT,
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    ...contextOptions
  })
  context.on('weberror', (webError) => problems.push(String(webError.error().stack)))
  context.on('console', (message) => {
    if (message.type() === 'error' && !NETWORK_LOG_LINE.test(message.text()))
      problems.push(message.text())
  })
  context.on('request', (request) => {
    if (!LOOPBACK_HOSTNAMES.includes(new URL(request.url()).hostname))
      problems.push(`request to ${request.url()}`)
  })
  return context
}

/** Signs `context` in as `login`. Returns the localStorage items that complete the session. */
async function addSessionCookie(context: BrowserContext, server, login: string) {
  const { refreshToken, user } = await server.createSession(login)
  const value = encodeURIComponent(refreshToken)
  await context.addCookies([
    { name: 'oriel_refresh', value, domain: 'localhost', path: '/auth', httpOnly: true }
  ])
  const session = { user, ownerId: user.id, isRevocationPending: false }
  return { 'oriel.v1.session': JSON.stringify(session) }
}

/** Opens the app in a new browser context, signed in as `login` unless that is undefined. */
export async function openBrowserApp(
  { browser, server, problems }: { browser: Browser; server; problems: string[] },
  login?: string,
  { path = '/', ...contextOptions }: OpenAppOptions = {}
) {
  const context = await createAppContext(browser, problems, contextOptions)
  if (login) {
    await context.addInitScript(
      ({ origin, items }) => {
        if (location.origin !== origin) return
        for (const [key, value] of Object.entries(items)) localStorage[key] ??= value
      },
      { origin: server.url, items: await addSessionCookie(context, server, login) }
    )
  }
  const page = await context.newPage()
  await page.goto(`${server.url}/app${path}`)
  return page
}

/** Closes the app in `page`, and removes its stored data and the test's network conditions. */
export async function resetPage(page: Page, server) {
  await page.unrouteAll({ behavior: 'ignoreErrors' })
  await page.context().setOffline(false)
  await page.goto(`${server.url}/health`)
  await page.context().clearCookies()
  await page.mouse.move(0, 0)
  await page.evaluate(async () => {
    localStorage.clear()
    for (const { name } of await indexedDB.databases()) indexedDB.deleteDatabase(name)
  })
}

/** Starts the app in a page after `resetPage`, signed in as `login` unless that is undefined. */
export async function loadApp(page: Page, server, login: string | undefined, path: string) {
  const items = login ? await addSessionCookie(page.context(), server, login) : {}
  await page.evaluate((items) => void Object.assign(localStorage, items), items)
  await page.goto(`${server.url}/app${path}`)
}

/** Screens below the current one stay in the DOM, so text is matched on the visible screen only. */
export function getVisibleText(page: Page, text: string | RegExp, options?: { exact: boolean }) {
  return page.getByText(text, options).filter({ visible: true })
}

export function getButton(page: Pick<Page, 'getByRole'>, name: string | RegExp) {
  return page.getByRole('button', { name, exact: typeof name === 'string' })
}

export function getTextbox(page: Pick<Page, 'getByRole'>, name: string) {
  return page.getByRole('textbox', { name, exact: true })
}
