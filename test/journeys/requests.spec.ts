import { requestRoutes } from '@oriel/contract/requests/routes'
import { sessions } from '@oriel/server/db/schema/auth'
import { revokeSessions } from '@oriel/server/features/auth/sessions'
import { expect } from '@playwright/test'
import { isNotNull } from 'drizzle-orm'

import { getPushes, registerPushToken } from '../fixtures/notifications'
import { createImage } from '../fixtures/photos'
import { createRequest, createRequestInStatus, setRequestStatus } from '../fixtures/requests'
import { getButton, getTextbox, getVisibleText } from '../support/browserApp'
import { signInWithCode, test } from '../support/journeyTest'

const getStatus = (page) => page.getByTestId('request-status').filter({ visible: true })

async function fillTransportForm(page, passengers: number) {
  await getButton(page, /^Transport/).click()
  await getTextbox(page, 'Title').fill('Airport transfer')
  await getButton(page, /^Date and time/).click()
  await getButton(page, 'Done').click()
  await getTextbox(page, 'Passengers').fill(String(passengers))
  await getTextbox(page, 'Destination').fill('Terminal 1')
}

test('a new tenant sees "No requests yet" and a create button', async ({ openApp }) => {
  const page = await openApp('newMember', { path: '/services' })
  await getButton(page, 'History').click()
  await expect(getVisibleText(page, 'No requests yet')).toBeVisible()
  await getButton(page, 'New request').click()
  await expect(getTextbox(page, 'Title')).toBeVisible()
})

test('accepting a Transport request reaches the member live and by push within 5 s', async ({
  openApp,
  server
}) => {
  const token = await registerPushToken(await server.getClient('member'))
  const staff = await openApp('reception', { path: '/queue' })
  const member = await openApp('member', { path: '/services' })
  await fillTransportForm(member, 3)
  await getButton(member, 'Submit request').click()
  await expect(getStatus(member)).toHaveText('Submitted')
  await expect(getVisibleText(member, 'Today, 11:00')).toBeVisible()
  await expect(getVisibleText(member, '3 passengers')).toBeVisible()

  await getButton(staff, 'Take').click()

  await Promise.all([
    expect(getStatus(member)).toHaveText('Accepted', { timeout: 5000 }),
    expect
      .poll(() => getPushes(server, token), { timeout: 5000 })
      .toMatchObject([{ title: 'Request 1001: Accepted', body: 'Airport transfer' }])
  ])
})

test('9 passengers is a field error that blocks submission', async ({ openApp }) => {
  const page = await openApp('member', { path: '/services' })
  await fillTransportForm(page, 9)
  await expect(getVisibleText(page, 'The most is 8.')).toBeVisible()
  const firstSubmission = page.waitForRequest(
    (request) => request.method() === 'POST' && request.url().endsWith('/requests')
  )
  await getButton(page, 'Submit request').click()
  await getButton(page, 'Passengers: fewer').click()
  await getButton(page, 'Submit request').click()
  expect((await firstSubmission).postDataJSON()).toMatchObject({ passengers: 8 })
})

test('a draft with a photo survives being offline, a restart and an expired session', async ({
  openApp,
  server
}) => {
  const page = await openApp('member', { path: '/requests/new?type=maintenance' })
  await getTextbox(page, 'Title').fill('Kitchen tap is leaking')
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, 'Add a photo').click()
  ])
  const buffer = await createImage().jpeg().toBuffer()
  await fileChooser.setFiles({ name: 'tap.jpg', mimeType: 'image/jpeg', buffer })
  await getButton(page, 'Remove photo').waitFor()

  await page.context().setOffline(true)
  await expect(getVisibleText(page, 'Requests need a connection')).toBeVisible()
  await expect(getButton(page, 'Submit request')).toBeDisabled()
  await page.context().setOffline(false)
  await page.reload()
  await getButton(page, 'Discard draft').waitFor()
  await revokeSessions(server.context, isNotNull(sessions.id))
  await signInWithCode(page, server, 'member')
  await page.getByRole('tab', { name: 'Services' }).click()
  await getButton(page, /^Maintenance Something/).click()
  await getButton(page, 'Submit request').click()

  await expect(page.getByRole('heading', { name: 'Kitchen tap is leaking' })).toBeVisible()
  await expect(getButton(page, 'Open photo').locator('img')).toHaveJSProperty('naturalWidth', 64)
})

test('a retry after a lost response makes one request and clears the draft', async ({
  openApp,
  server
}) => {
  const page = await openApp('member', { path: '/requests/new?type=cleaning' })
  await page.route(`${server.url}/requests`, (route) => route.fetch().then(() => route.abort()), {
    times: 1
  })
  await getTextbox(page, 'Title').fill('Spill')
  await getButton(page, 'Submit request').click()
  await getButton(page, 'Retry').waitFor()
  await getButton(page, 'Submit request').click()
  await getStatus(page).waitFor()

  const member = await server.getClient('member')
  expect(await member.listItems(requestRoutes.listRequests)).toHaveLength(1)
  await getButton(page, 'Back').press('Enter')
  await getButton(page, /^Cleaning/).click()
  await expect(getTextbox(page, 'Title')).toHaveValue('')
})

test('a cancel that loses to an accept says who accepted', async ({ openApp, server }) => {
  const request = await createRequest(server)
  const page = await openApp('member')
  await getButton(page, /^1 Open request/).click()
  await getButton(page, /Kitchen tap/).click()
  await getButton(page, 'Cancel request').click()
  await setRequestStatus(server, request, { status: 'accepted' })
  await getButton(page.getByRole('dialog'), 'Cancel request').click()
  await expect(
    page.getByText('Too late to cancel: Marta Kowalska has already set it to Accepted.')
  ).toBeVisible()
})

test('a done request takes a rating and a linked follow-up', async ({ openApp, server }) => {
  const { id } = await createRequestInStatus(server, 'done')
  const page = await openApp('member', { path: `/requests/${id}` })
  await page.getByRole('radio', { name: '2 of 5 stars' }).click()
  await expect(getVisibleText(page, 'Thank you for your rating')).toBeVisible()
  await getButton(page, 'Not fixed').click()
  await getButton(page, 'Submit request').click()
  await getButton(page, /^Follows up request 1001/).click()
  await expect(getButton(page, /^Continued in request 1002/)).toBeVisible()
})

test('"Request again" fills a form whose type can be changed', async ({ openApp, server }) => {
  const { id } = await createRequestInStatus(server, 'rejected', { details: 'Under the sink' })
  const page = await openApp('member', { path: `/requests/${id}` })
  await getButton(page, 'Request again').click()
  await page.getByRole('switch', { name: 'Urgent' }).click()
  await getButton(page, 'Type: Maintenance').click()
  await page.getByRole('radio', { name: /^Cleaning/ }).click()
  await getButton(page, 'Submit request').click()
  await page.getByRole('heading', { name: 'Request 1002' }).waitFor()

  const [request] = await (await server.getClient('member')).listItems(requestRoutes.listRequests)
  expect(request).toMatchObject({ type: 'cleaning', details: 'Under the sink', isUrgent: false })
})

test('"Ask about this request" sends its card to the right desk', async ({ openApp, server }) => {
  const { id } = await createRequest(server)
  const page = await openApp('member', { path: `/requests/${id}` })
  await getButton(page, 'Ask about this request').click()
  await getTextbox(page, 'Message Facilities').fill('Any news?')
  await getButton(page, 'Send').click()
  await expect(page.getByTestId('message-bubble')).toContainText('Request 1001 · Submitted')
})
