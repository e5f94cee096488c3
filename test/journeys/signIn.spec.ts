import { sessions } from '@oriel/server/db/schema/auth'
import { revokeSessions } from '@oriel/server/features/auth/sessions'
import { expect } from '@playwright/test'
import { isNotNull } from 'drizzle-orm'

import { TEST_LOGINS } from '../../dev/server/testLogins'
import { getConversationId } from '../fixtures/chat'
import { getButton, getTextbox, getVisibleText } from '../support/browserApp'
import { signInWithCode, signOut, test } from '../support/journeyTest'

test('an unknown e-mail address is refused', async ({ openApp }) => {
  const page = await openApp()
  await getTextbox(page, 'Work e-mail').fill('nobody@example.com')
  await getButton(page, 'Send me a code').click()
  await expect(
    page.getByText('Not registered with a tenant company; contact reception')
  ).toBeVisible()
  await expect(page.getByRole('tab')).toHaveCount(0)
})

test('a pasted code leads to Home, and the session survives a reload', async ({
  openApp,
  server
}) => {
  const page = await openApp()
  await getTextbox(page, 'Work e-mail').fill(TEST_LOGINS.member)
  await page.keyboard.press('Enter')
  await getTextbox(page, 'Six-digit code').waitFor()
  await page.keyboard.insertText(
    `Your code is ${server.getSignInCode(TEST_LOGINS.member).replace(/^\d{3}/, '$& ')}`
  )
  await expect(getVisibleText(page, 'Unit 12A')).toBeVisible()
  await page.reload()
  await expect(getVisibleText(page, 'Unit 12A')).toBeVisible()
})

test('the browser stores no token that a script can read', async ({ openApp, server }) => {
  const page = await openApp()
  await signInWithCode(page, server, 'member')
  await getVisibleText(page, 'Unit 12A').waitFor()
  expect(await page.evaluate(() => JSON.stringify(localStorage) + document.cookie)).not.toMatch(
    /eyJ|refresh/i
  )
})

test('an expired session leads to Sign-in and keeps the draft', async ({ openApp, server }) => {
  const page = await openApp('member', { path: `/chat/${await getConversationId(server)}` })
  await getTextbox(page, 'Message Reception').fill('bay 12')
  await revokeSessions(server.context, isNotNull(sessions.id))
  await expect(page.getByText('Your session has ended')).toBeVisible()
  await signInWithCode(page, server, 'member')
  await page.getByRole('tab', { name: 'Chat' }).click()
  await expect(getVisibleText(page, 'Draft: bay 12')).toBeVisible()
})

test("after signing out, the next user sees nothing of the previous one's", async ({
  openApp,
  server
}) => {
  const page = await openApp('admin')
  await getVisibleText(page, 'Unit 12A').waitFor()
  await signOut(page)
  await signInWithCode(page, server, 'newMember')
  await expect(getVisibleText(page, 'Unit 12B')).toBeVisible()
  expect(
    await page.evaluate(() => JSON.stringify(localStorage) + document.body.textContent)
  ).not.toContain('Halden')
})

test('a server error shows a toast whose Retry repeats the request', async ({ openApp }) => {
  const page = await openApp('member', { path: '/more' })
  await getButton(page, /^Language/).click()
  await page.route('**/me', (route) => route.fulfill({ status: 503 }))
  await page.getByRole('radio', { name: 'Deutsch' }).click()
  await getButton(page, 'Retry').waitFor()
  await page.unroute('**/me')
  await getButton(page, 'Retry').click()
  await expect(page.getByRole('heading', { name: 'Einstellungen' })).toBeVisible()
})

test('the chosen appearance survives a reload', async ({ openApp }) => {
  const page = await openApp('member', { path: '/more' })
  await getButton(page, /^Appearance/).click()
  await page.getByRole('radio', { name: 'Dark' }).click()
  await page.reload()
  await expect(page.locator('body')).toHaveCSS('background-color', 'rgb(20, 22, 29)')
})
