import { fileURLToPath } from 'node:url'

import type { Browser, BrowserContextOptions, Page } from '@playwright/test'

/** The dev entry's browser export, which `npm run export:web -w dev` writes. */
export const WEB_APP_DIRECTORY = fileURLToPath(new URL('../../dev/dist/web', import.meta.url))

export const PHONE_VIEWPORT = { width: 390, height: 844 }
export const WIDE_VIEWPORT = { width: 1440, height: 900 }

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '']
// Chromium logs every non-2xx response and failed connection, which journeys cause on purpose.
const NETWORK_LOG_LINE = /^(Failed to load resource|WebSocket connection to)/

export type OpenAppOptions = BrowserContextOptions & { path?: string }

/**
 * Opens the app in a new browser context, signed in as `login` unless that is undefined. Console
 * errors and requests to another host are appended to `problems`.
 */
export async function openBrowserApp(
  { browser, server, problems }: { browser: Browser; server; problems: string[] },
  login?: string,
  { path = '/', ...contextOptions }: OpenAppOptions = {}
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
  if (login) {
    const { refreshToken, user } = await server.signIn(login)
    await context.addCookies([
      {
        name: 'oriel_refresh',
        value: encodeURIComponent(refreshToken),
        domain: 'localhost',
        path: '/auth',
        httpOnly: true
      }
    ])
    await context.addInitScript(
      ({ origin, session }) => {
        if (location.origin === origin) localStorage['oriel.v1.session'] ??= JSON.stringify(session)
      },
      { origin: server.url, session: { user, ownerId: user.id, isRevocationPending: false } }
    )
  }
  const page = await context.newPage()
  await page.goto(`${server.url}/app${path}`)
  return page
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
