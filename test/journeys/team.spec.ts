import { readFile } from 'node:fs/promises'

import { teamRoutes } from '@oriel/contract/team/routes'
import { expect } from '@playwright/test'

import { callAsManagement } from '../fixtures/management'
import { createHoldings, deactivateUser, getUserId, waitForWelcomeMail } from '../fixtures/team'
import { getButton, getTextbox, getVisibleText, WIDE_VIEWPORT } from '../support/browserApp'
import { signInWithCode, test } from '../support/journeyTest'

test('Reception adds a member, who gets a welcome mail and signs in', async ({
  openApp,
  server
}) => {
  const reception = await openApp('reception', { path: '/people', viewport: WIDE_VIEWPORT })
  await getButton(reception, 'Add person').click()
  await getTextbox(reception, 'Full name').fill('Ben Ott')
  await getTextbox(reception, 'Work e-mail').fill('Ben@Example.com')
  await getButton(reception, /^Company/).click()
  await getTextbox(reception, 'Search').fill('hald')
  await reception.getByRole('radio', { name: 'Halden Partners' }).click()
  await getButton(reception, 'Add and invite').click()
  await waitForWelcomeMail(server, 'ben@example.com')

  const newMember = await openApp()
  await signInWithCode(newMember, server, 'ben@example.com')
  await expect(getVisibleText(newMember, 'Unit 12A')).toBeVisible()
})

test('a new admin can set a plate without signing in again', async ({ openApp }) => {
  const member = await openApp('member', { path: '/more' })
  const admin = await openApp('admin', { path: '/team' })
  await getButton(admin, /^Jonas Weber/).click()
  await admin.getByRole('switch', { name: 'Admin' }).click()

  await getButton(member, /^Company and parking/).click()
  await getButton(member, /^Bay B2-14/).click()
  await getTextbox(member, 'Number plate').fill('f-jw 12')
  await getButton(member, 'Save').click()
  await expect(getButton(member, /^Bay B2-14/)).toContainText('F-JW 12')
})

test("a leaver's items go to a colleague, and the leaver is signed out", async ({
  openApp,
  server
}) => {
  await createHoldings(server)
  const leaver = await openApp('member')
  const admin = await openApp('admin', { path: '/team' })
  await getButton(admin, /^Jonas Weber/).click()
  await getButton(admin, 'Remove from the team').click()
  await expect(admin.getByText('1 upcoming booking')).toBeVisible()
  await expect(getButton(admin, 'Remove and end access')).toBeDisabled()
  await admin.getByRole('radio', { name: 'Hand them over' }).click()
  await getButton(admin, /^Aiko Sato/).click()
  await getButton(admin, 'Remove and end access').click()

  await expect(getTextbox(leaver, 'Work e-mail')).toBeVisible()
  await expect(getButton(admin, 'Add colleague')).toBeVisible()
  await expect(getButton(admin, /^Jonas Weber/)).toHaveCount(0)
  const params = { id: await getUserId(server, 'colleague') }
  expect(await callAsManagement(server, teamRoutes.getHoldings, { params })).toMatchObject({
    bookings: 1
  })
})

test('a member downloads their own data', async ({ openApp }) => {
  const page = await openApp('member', { path: '/more' })
  await getButton(page, /^Your data/).click()
  const download = page.waitForEvent('download')
  await getButton(page, 'Download my data').click()
  const data = JSON.parse(await readFile(await (await download).path(), 'utf8'))
  expect(data.profile.email).toBe('member@halden.example')
})

test("a manager erases a former user's details", async ({ openApp, server }) => {
  await deactivateUser(server, await getUserId(server))
  const page = await openApp('management', { path: '/people', viewport: WIDE_VIEWPORT })
  await getButton(page, 'Former').click()
  await getButton(page, /^Jonas Weber/).click()
  await getButton(page, 'Erase personal details').click()
  await getButton(page, 'Erase for good').click()
  await expect(getVisibleText(page, /details were erased on 15 Jun 2027/)).toBeVisible()
  await expect(getVisibleText(page, /Jonas|member@halden/)).toHaveCount(0)
})
