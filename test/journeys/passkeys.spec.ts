import { expect, type Page } from '@playwright/test'

import { TEST_LOGINS } from '../../dev/server/testLogins'
import { backdateSessions } from '../fixtures/passkeys'
import { getButton, getTextbox, getVisibleText } from '../support/browserApp'
import { signInWithCode, signOut, test } from '../support/journeyTest'

const SAFARI_USER_AGENT =
  'Mozilla/5.0 (Macintosh; Intel Mac OS X 10_15_7) AppleWebKit/605.1.15 Version/26.0 Safari/605.1.15'

async function addVirtualAuthenticator(page: Page) {
  const devTools = await page.context().newCDPSession(page)
  await devTools.send('WebAuthn.enable')
  await devTools.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true
    }
  })
}

test('a passkey that is added after the first code sign-in signs in next time', async ({
  server,
  openApp
}) => {
  const page = await openApp(undefined, { isIsolated: true })
  await addVirtualAuthenticator(page)
  await signInWithCode(page, server, 'member')

  await getButton(page, 'Add a passkey').click()
  await expect(getVisibleText(page, 'Skip the code next time')).toBeHidden()
  await signOut(page)
  await getButton(page, 'Use a passkey').click()
  await expect(getVisibleText(page, 'Unit 12A')).toBeVisible()

  await page.goto(`${server.url}/app/passkeys`)
  await expect(getVisibleText(page, 'Last used')).toBeVisible()
})

test('the offer stays away once it is dismissed', async ({ openApp }) => {
  const page = await openApp('member')
  const otherDevice = await openApp('member')
  await expect(getButton(otherDevice, 'Add a passkey')).toBeVisible()

  await getButton(page, 'Dismiss the passkey offer').click()

  await expect(getButton(otherDevice, 'Add a passkey')).toBeHidden()
  await expect(getButton(page, 'Add a passkey')).toBeHidden()
})

test('an old session confirms a new code before it adds a passkey', async ({ server, openApp }) => {
  const page = await openApp('reception', { path: '/passkeys', isIsolated: true })
  await addVirtualAuthenticator(page)
  await backdateSessions(server)

  await getButton(page, 'Add a passkey').click()
  await getTextbox(page, 'Six-digit code').waitFor()
  await getTextbox(page, 'Six-digit code').fill(server.getSignInCode(TEST_LOGINS.reception))

  await expect(getVisibleText(page, 'Not used yet')).toBeVisible()
})

test('a removed passkey is refused with an explanation', async ({ openApp }) => {
  const page = await openApp('member', { path: '/passkeys', isIsolated: true })
  await addVirtualAuthenticator(page)
  await getButton(page, 'Add a passkey').click()

  await getButton(page, /^Remove /).click()
  await getButton(page.getByRole('dialog'), 'Remove').click()
  await expect(getVisibleText(page, 'No passkeys yet')).toBeVisible()
  await getButton(page, 'Back').click()
  await signOut(page)
  await getButton(page, 'Use a passkey').click()

  await expect(getVisibleText(page, 'That passkey has been removed')).toBeVisible()
})

test('a device that is signed out from another one returns to Sign-in', async ({ openApp }) => {
  const lostDevice = await openApp('member', { userAgent: SAFARI_USER_AGENT })
  await expect(getVisibleText(lostDevice, 'Unit 12A')).toBeVisible()
  const page = await openApp('member', { path: '/more' })

  await getButton(page, /^Signed-in devices/).click()
  await getButton(page, 'Sign out Safari · macOS').click()
  await getButton(page.getByRole('dialog'), 'Sign out').click()

  await expect(getVisibleText(page, 'You are not signed in anywhere else')).toBeVisible()
  await expect(getButton(lostDevice, 'Send me a code')).toBeVisible()
})
