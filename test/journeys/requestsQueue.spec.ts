import { requestRoutes } from '@oriel/contract/requests/routes'
import { expect } from '@playwright/test'

import { getConversationId, sendMessages } from '../fixtures/chat'
import { uploadPhoto } from '../fixtures/photos'
import { createRequest, insertOpenRequests } from '../fixtures/requests'
import { getButton, getTextbox, getVisibleText, WIDE_VIEWPORT } from '../support/browserApp'
import { test } from '../support/journeyTest'

test('staff file a request for a tenant and work it to done', async ({ openApp, server }) => {
  const page = await openApp('facilities', { path: '/services' })
  const sheet = page.getByRole('dialog')
  await getButton(page, 'Cleaning').click()
  await getButton(page, /^Tenant:/).click()
  await getTextbox(sheet, 'Search by name').fill('Priya')
  await getButton(sheet, /^Priya Nair/).click()
  await getButton(page, 'Unit 15A').click()
  await getTextbox(page, 'Title').fill('Spill')
  await getButton(page, 'Submit request').click()

  await getButton(page, 'Assign').click()
  await getButton(sheet, /^Stefan Braun/).click()
  await getButton(page, 'Add note').click()
  await getButton(sheet, 'Staff only').click()
  await getTextbox(sheet, 'Note').fill('Recharge this')
  await getButton(sheet, 'Save for staff').click()
  for (const action of ['Accept', 'Start work', 'Mark as done']) {
    await getButton(page, action).click()
    await getButton(sheet, action).click()
  }

  await expect(page.getByTestId('request-status')).toHaveText('Done')
  await expect(getVisibleText(page, 'Staff only')).toBeVisible()
  const tenant = await server.getClient('otherMember')
  expect(await tenant.listItems(requestRoutes.listRequests)).toMatchObject([
    { status: 'done', unitNumber: '15A', assigneeName: 'Stefan Braun' }
  ])
})

test('an accept that loses to a cancel says so and keeps its note', async ({ openApp, server }) => {
  const request = await createRequest(server)
  const page = await openApp('facilities', { viewport: WIDE_VIEWPORT })
  await getButton(page, '1 Open request').click()
  await getButton(page, /Kitchen tap/).click()
  await getButton(page, 'Accept').click()
  await getTextbox(page, 'Note (optional)').fill('We will come at noon')
  await (await server.getClient('member')).call(requestRoutes.cancelRequest, { params: request })

  await expect(
    page.getByText('Jonas Weber changed this request first. It is now: Cancelled.')
  ).toBeVisible()
  await getButton(page, 'Send only my note').click()
  await expect(page.getByRole('dialog')).toHaveCount(0)
  await expect(getVisibleText(page, 'We will come at noon')).toBeVisible()
})

test('a request from a chat message keeps its photo and is listed beside the chat', async ({
  openApp,
  server
}) => {
  const conversationId = await getConversationId(server, 'facilities')
  const photoId = await uploadPhoto(await server.getClient('member'))
  await sendMessages(server, 'member', conversationId, [{ body: 'The blind is stuck.', photoId }])
  const page = await openApp('facilities', {
    path: `/chat/${conversationId}`,
    viewport: WIDE_VIEWPORT
  })
  await page.getByTestId('message-bubble').getByRole('button').last().click()
  await getButton(page, 'Make a request from this').click()
  await getButton(page, 'Submit request').click()
  await getVisibleText(page, 'Submitted by Marta').waitFor()

  await expect(getButton(page, 'Open photo').locator('img')).toHaveJSProperty('naturalWidth', 64)
  await getButton(page, 'Back').click()
  await expect(page.getByRole('complementary')).toContainText('The blind is stuck')
})

test('a request that is taken from Unassigned opens from its toast', async ({
  openApp,
  server
}) => {
  await createRequest(server)
  const page = await openApp('facilities', { path: '/queue' })
  await getButton(page, 'Unassigned 1').click()
  await getButton(page, 'Take').click()
  await getButton(page.getByTestId('toast'), 'Open').click()
  await expect(getVisibleText(page, 'You are on it')).toBeVisible()
})

test('search finds a request that the desk filter hides', async ({ openApp, server }) => {
  await createRequest(server)
  await createRequest(server, { type: 'delivery', title: 'Pallet' })
  const page = await openApp('reception', { path: '/queue' })
  const cards = page.getByTestId('queue-card')
  await getButton(page, 'Filter').click()
  await getButton(page, 'Reception').click()
  await getButton(page, 'Show requests').click()
  await expect(cards).toHaveText([/Pallet/])
  await getTextbox(page, 'Number, title, company').fill('1001')
  await expect(cards).toHaveText([/Kitchen tap/])
})

test('the Queue mounts a bounded number of its 2,000 requests', async ({ openApp, server }) => {
  await insertOpenRequests(server, 2000)
  const page = await openApp('reception', { path: '/queue' })
  await getButton(page, 'Open 2000').waitFor()
  await page.getByTestId('queue-card').first().hover()
  await expect(async () => {
    await page.mouse.wheel(0, 50_000)
    await expect(page.getByText('Task 2000')).toBeInViewport({ timeout: 100 })
  }).toPass({ intervals: [50] })
  await expect.poll(() => page.getByTestId('queue-card').count()).toBeLessThan(50)
})

test('the Queue keeps its scroll offset while a request is open', async ({ openApp, server }) => {
  await insertOpenRequests(server, 50)
  const page = await openApp('reception', { path: '/queue' })
  const cards = page.getByTestId('queue-card')
  const lastTitle = cards.getByText('Task 50')
  await cards.first().hover()
  await expect(async () => {
    await page.mouse.wheel(0, 5000)
    await expect(lastTitle).toBeInViewport({ timeout: 100 })
  }).toPass({ intervals: [50] })

  await lastTitle.click()
  await getButton(page, 'Back').click()

  await expect(lastTitle).toBeInViewport()
  await expect.poll(() => cards.count()).toBeLessThan(50)
})
