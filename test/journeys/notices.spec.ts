import { noticeRoutes } from '@oriel/contract/notices/routes'
import { expect } from '@playwright/test'

import { getConversationId } from '../fixtures/chat'
import { createNotice, reportDisruption, resolveNotice } from '../fixtures/notices'
import { getButton, getTextbox, getVisibleText, WIDE_VIEWPORT } from '../support/browserApp'
import { test } from '../support/journeyTest'

test('a disruption posted for a floor appears live, and only there', async ({ openApp }) => {
  const member = await openApp('member')
  const staff = await openApp('facilities')
  await getVisibleText(member, 'All quiet').waitFor()

  await getButton(staff, 'Notices').click()
  await getButton(staff, 'Post a notice').click()
  await getButton(staff, 'Water').click()
  await getTextbox(staff, 'Headline').fill('No hot water')
  await getButton(staff, 'Floors').click()
  await getButton(staff, '12').click()
  await expect(getVisibleText(staff, '8 people will be told')).toBeVisible()
  await getButton(staff, 'Post notice').click()
  await getButton(staff, 'Post now').click()

  await expect(getVisibleText(staff, 'Water · Level 12')).toBeVisible()
  await expect(getButton(member, /^No hot water Ongoing · Facilities/)).toBeVisible()
  const otherMember = await openApp('otherMember')
  await expect(getVisibleText(otherMember, 'All quiet')).toBeVisible()
})

test('an empty notice shows all its field errors at once', async ({ openApp }) => {
  const staff = await openApp('management', { path: '/notices/new' })
  await getButton(staff, 'Post notice').click()
  await expect(staff.getByRole('alert')).toHaveText([
    'Choose what is affected.',
    'Please fill this in.',
    'Please fill this in.'
  ])
})

test('an unfinished notice survives a reload', async ({ openApp }) => {
  const staff = await openApp('management', { path: '/notices/new' })
  await staff.getByRole('radio', { name: 'Announcement' }).click()
  await getTextbox(staff, 'Headline').fill('Summer party')
  await staff.waitForFunction(() => JSON.stringify(localStorage).includes('Summer party'))
  await staff.reload()
  await expect(getTextbox(staff, 'Headline')).toHaveValue('Summer party')
  await expect(staff.getByRole('radio', { name: 'Announcement' })).toBeChecked()
})

test('an update appears live on the open notice', async ({ openApp, server }) => {
  const path = `/notices/${(await createNotice(server)).id}`
  const member = await openApp('member', { path })
  const staff = await openApp('facilities', { path })
  await getVisibleText(member, 'No expected end yet').waitFor()

  await getButton(staff, 'Add update').click()
  await getTextbox(staff, 'What is new').fill('The engineer is on site')
  await getButton(staff, 'Expected end: Not known').click()
  await getButton(staff, 'Done').click()
  await getButton(staff, 'Send update').click()

  await expect(getVisibleText(member, 'The engineer is on site')).toBeVisible()
  await expect(getVisibleText(member, 'Expected to end today, 11:00')).toBeVisible()
})

test('"Affects me too" is counted live on the stacking plan', async ({ openApp, server }) => {
  await reportDisruption(server, await createNotice(server), 'colleague')
  const member = await openApp('member', { path: '/office' })
  const staff = await openApp('facilities')
  await getButton(staff, /^Unit 12A, .*, 1 person affected$/).waitFor()

  await getButton(member, 'Affects me too').click()
  await expect(getButton(staff, /^Unit 12A, .*, 2 people affected$/)).toBeVisible()
  await getButton(member, 'Undo').click()
  await expect(getButton(staff, /^Unit 12A, .*, 1 person affected$/)).toBeVisible()
})

test('a tenant with two covered units says which one is affected', async ({ openApp, server }) => {
  const notice = await createNotice(server, { scope: 'tower' })
  const page = await openApp('otherMember', { path: `/notices/${notice.id}` })
  await getButton(page, 'Affects me too').click()
  await page.getByRole('radio', { name: 'Unit 15A' }).click()
  await getVisibleText(page, 'The desk knows that this affects you.').waitFor()

  const facilities = await server.getClient('facilities')
  const { reportsByUnit } = await facilities.call(noticeRoutes.getNotice, { params: notice })
  expect(reportsByUnit).toMatchObject([{ unitNumber: '15A', reportCount: 1 }])
})

test('after a resolution, "Still broken" reaches the desk with the notice', async ({
  openApp,
  server
}) => {
  const notice = await createNotice(server)
  await reportDisruption(server, notice)
  const member = await openApp('member')
  const staff = await openApp('facilities', { path: `/notices/${notice.id}` })

  await getButton(staff, 'Resolve').click()
  await getButton(staff.getByRole('dialog'), 'Resolve').click()
  await getButton(member, 'Still broken').click()

  await expect(member.getByTestId('message-bubble')).toContainText('Still broken (Unit 12A)')
  await expect(getVisibleText(staff, '1 still broken')).toBeVisible()
  await staff.goto(`${server.url}/app/chat/${await getConversationId(server, 'facilities')}`)
  await expect(staff.getByTestId('message-bubble')).toContainText('No cooling · Resolved')
})

test('a link to a resolved notice shows it in the list beside it', async ({ openApp, server }) => {
  const notice = await createNotice(server)
  await resolveNotice(server, notice)
  const page = await openApp('facilities', {
    path: `/notices/${notice.id}`,
    viewport: WIDE_VIEWPORT
  })
  await expect(getButton(page, /^No cooling/)).toBeVisible()
})
