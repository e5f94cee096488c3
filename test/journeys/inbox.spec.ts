import { inboxRoutes } from '@oriel/contract/chat/routes'
import { expect } from '@playwright/test'

import { getConversationId, sendMessages } from '../fixtures/chat'
import { issueInvoice } from '../fixtures/invoices'
import { createNotice } from '../fixtures/notices'
import { createRequest } from '../fixtures/requests'
import { deactivateUser, getUserId } from '../fixtures/team'
import { getButton, getTextbox, getVisibleText, WIDE_VIEWPORT } from '../support/browserApp'
import { test } from '../support/journeyTest'

const RESOLVED_PATH = inboxRoutes.setConversationResolved.path.replace(':id', '*')

async function openAtDesk({ openApp, server }, bodies = ['The tap is leaking']) {
  const id = await getConversationId(server)
  await sendMessages(server, 'member', id, bodies)
  return { id, page: await openApp('reception', { path: `/chat/${id}`, viewport: WIDE_VIEWPORT }) }
}

test("a wide window shows the tenant's unit beside the conversation", async ({
  openApp,
  server
}) => {
  const { page } = await openAtDesk({ openApp, server })
  await expect(page.getByRole('complementary')).toContainText('Unit 12A')
  await expect(getButton(page, /Halden Partners · 12A · unassigned/)).toBeVisible()
})

test("a conversation is taken and handed over into the colleague's view", async ({
  openApp,
  server
}) => {
  const { page } = await openAtDesk({ openApp, server })
  const colleague = await openApp('secondReception', { path: '/chat' })
  await getButton(colleague, 'Mine').click()
  await getButton(page, 'Take').click()
  await getVisibleText(page, 'Assigned to you').waitFor()
  await getButton(page, 'Hand over').click()
  await getButton(page, /Kwame Boateng/).click()
  await expect(getButton(colleague, /Jonas Weber.*· you/)).toBeVisible()
})

for (const [label, nextLabel] of [
  ['Take', 'Hand over'],
  ['Resolve', 'Reopen']
]) {
  test(`the keyboard focus moves from ${label} to ${nextLabel}`, async ({ openApp, server }) => {
    const { page } = await openAtDesk({ openApp, server })
    await expect(page.getByRole('textbox', { name: /^Reply to/ })).toBeFocused()
    await getButton(page, label).press('Enter')
    await expect(getButton(page, nextLabel)).toBeFocused()
  })
}

test('a button ignores presses until its request has ended', async ({ openApp, server }) => {
  const { page } = await openAtDesk({ openApp, server })
  await expect(page.getByRole('textbox', { name: /^Reply to/ })).toBeFocused()
  const heldRoutes = []
  await page.route(`**${RESOLVED_PATH}`, (route) => heldRoutes.push(route))
  await getButton(page, 'Resolve').press('Enter')
  await expect(getButton(page, 'Resolve')).toHaveAttribute('aria-busy', 'true')
  await expect.poll(() => heldRoutes).toHaveLength(1)

  await getButton(page, 'Resolve').press('Enter')
  await heldRoutes[0].continue()

  await getButton(page, 'Reopen').waitFor()
  expect(heldRoutes).toHaveLength(1)
})

test('a resolved conversation reopens when the tenant writes', async ({ openApp, server }) => {
  const { id, page } = await openAtDesk({ openApp, server })
  await getButton(page, 'Resolve').click()
  await getButton(page, 'Reopen').waitFor()
  await sendMessages(server, 'member', id, ['One more thing'])
  await expect(getButton(page, 'Waiting 1')).toBeVisible()
  await expect(getButton(page, 'Resolve')).toBeVisible()
})

test('a staff note shows at the desk and not to the tenant', async ({ openApp, server }) => {
  const { id, page } = await openAtDesk({ openApp, server })
  const member = await openApp('member', { path: `/chat/${id}` })
  await getButton(page, 'Staff note').click()
  await getTextbox(page, 'Only staff see this note').fill('Third time this month')
  await page.keyboard.press('Enter')
  await expect(getVisibleText(page, 'Staff note · Lea')).toBeVisible()
  await sendMessages(server, 'reception', id, ['We are on it'])
  await getVisibleText(member, 'We are on it').waitFor()
  await expect(member.getByText('Third time')).toHaveCount(0)
})

test("a colleague's typing and reply are pointed out before sending", async ({
  openApp,
  server
}) => {
  const { id, page } = await openAtDesk({ openApp, server })
  const colleague = await openApp('secondReception', { path: `/chat/${id}` })
  await getTextbox(page, 'Reply to Jonas').fill('I will call a plumber')
  await getTextbox(colleague, 'Reply to Jonas').fill('A plumber is coming')
  await expect(getButton(page, /Kwame is typing…/)).toBeVisible()
  await getButton(colleague, 'Send').click()

  await expect(getVisibleText(page, 'Kwame replied while you were writing')).toBeVisible()
  await expect(getButton(page, 'Send')).toBeDisabled()
  await getButton(page, 'I have read it').click()
  await expect(getButton(page, 'Send')).toBeEnabled()
})

test('a saved reply is created and inserted', async ({ openApp, server }) => {
  const { page } = await openAtDesk({ openApp, server })
  await getButton(page, 'Saved replies').click()
  await getButton(page, 'New saved reply').click()
  await getTextbox(page, 'Name').fill('Parcel')
  await getTextbox(page, 'Text').fill('It is at the front desk.')
  await getButton(page, 'Save').click()
  await getButton(page, /^Parcel/).click()
  await expect(getTextbox(page, 'Reply to Jonas')).toHaveValue('It is at the front desk.')
  await expect(getTextbox(page, 'Reply to Jonas')).toBeFocused()
})

test('another desk sees only the forwarded message', async ({ openApp, server }) => {
  const { page } = await openAtDesk({ openApp, server }, ['A private matter', 'The tap is leaking'])
  const facilities = await openApp('facilities', { path: '/chat' })
  await page
    .getByTestId('message-bubble')
    .filter({ hasText: 'The tap is leaking' })
    .getByRole('button')
    .click()
  await getButton(page, 'Forward to another desk').click()
  await getButton(page, 'Facilities').click()
  await getButton(page, 'Forward 1 message').click()

  await getButton(facilities, /Jonas Weber/).click()
  await expect(getVisibleText(facilities, 'Jonas · forwarded from Reception')).toBeVisible()
  await expect(facilities.getByTestId('message-bubble')).toHaveText([/The tap is leaking/])
})

test('staff start a conversation', async ({ openApp }) => {
  const member = await openApp('member')
  const page = await openApp('reception', { path: '/chat' })
  await getButton(page, 'New conversation').click()
  await getTextbox(page, 'Search by name').fill('jonas')
  await getButton(page, /Jonas Weber/).click()
  await getTextbox(page, 'Reply to Jonas').fill('Your taxi is here')
  await getButton(page, 'Send').click()
  await expect(member.getByRole('tab', { name: 'Chat, 1 unread' })).toBeVisible()
})

test("staff send a request's card to its owner", async ({ openApp, server }) => {
  const { id, title } = await createRequest(server)
  const conversationId = await getConversationId(server, 'facilities')
  const member = await openApp('member', { path: `/chat/${conversationId}` })
  const page = await openApp('facilities', { path: `/requests/${id}` })
  await getButton(page, 'Write to the tenant').click()
  await getButton(page, 'Send').click()
  await expect(member.getByTestId('message-bubble')).toContainText(title)
})

test('the card picker offers only what a member can open', async ({ openApp, server }) => {
  await createNotice(server, { title: 'No cooling' })
  await createNotice(server, { title: 'No water', unitNumbers: ['15A'] })
  await issueInvoice(server)
  const id = await getConversationId(server, 'management')
  const page = await openApp('management', { path: `/chat/${id}` })
  await getButton(page, 'Attach a card').click()
  const picker = page.getByRole('dialog')
  await getButton(picker, /^No cooling/).waitFor()
  await expect(picker.getByTestId('skeleton')).toHaveCount(0)
  await expect(getButton(picker, /^(?!Close)/)).toHaveText([/Unit 12A/, /No cooling/])
})

test("management sends an invoice's card to an admin", async ({ openApp, server }) => {
  const { number } = await issueInvoice(server)
  const id = await getConversationId(server, 'management', 'admin')
  const page = await openApp('management', { path: `/chat/${id}` })
  await getButton(page, 'Attach a card').click()
  await getButton(page, new RegExp(number)).click()
  await getButton(page, 'Send').click()
  const bubble = page.getByTestId('message-bubble').filter({ hasText: number })
  await expect(bubble.getByRole('img', { name: 'Sent' })).toBeVisible()
})

test('the reply field is replaced when the tenant leaves', async ({ openApp, server }) => {
  const { page } = await openAtDesk({ openApp, server })
  await expect(getTextbox(page, 'Reply to Jonas')).toBeVisible()
  await deactivateUser(server, await getUserId(server))
  await expect(getVisibleText(page, 'Jonas Weber no longer has access')).toBeVisible()
  await expect(getTextbox(page, 'Reply to Jonas')).toHaveCount(0)
})
