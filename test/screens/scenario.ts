import type { Page } from '@playwright/test'

/**
 * One state of one screen in the demo tower. Scenarios drive the screenshots, the accessibility
 * check and the iOS and Android render tests. They share a server, so they must change no data.
 */
export type ScreenScenario = {
  name: string
  /** A key of TEST_LOGINS or an e-mail address. Undefined is signed out. */
  login?: string
  /** The screen's address, or a function that looks it up with the login's API client. */
  path: string | ((client) => Promise<string>)
  /** English text that shows once the screen's data has loaded, at any time of day. */
  text: string
  /** Browser only: opens a sheet or reaches another state. `t` translates a locale key. */
  interact?: (page: Page, t: (key: string, values?: object) => string) => Promise<unknown>
}

export function createButtonPress(labelKey: string): ScreenScenario['interact'] {
  return (page, t) => page.getByRole('button', { name: t(labelKey), exact: true }).click()
}
