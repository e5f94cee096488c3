import { readFile } from 'node:fs/promises'

import { addMinutes } from '@oriel/contract/time'
import { expect } from '@playwright/test'

import { createCompany } from '../fixtures/management'
import { insertReplies } from '../fixtures/reports'
import { createRequest } from '../fixtures/requests'
import { getUserId, updateUser } from '../fixtures/team'
import { getButton, getTextbox, getVisibleText } from '../support/browserApp'
import { test } from '../support/journeyTest'

test('a manager widens the period and reads the reply times', async ({ openApp, server }) => {
  const at = addMinutes(server.clock.now(), -40 * 24 * 60)
  await insertReplies(server, [
    ['reception', at, 120],
    ['facilities', at, 600]
  ])
  const page = await openApp('management', { path: '/more' })
  await getButton(page, /Reports/).click()
  await expect(getVisibleText(page, 'No chats were answered in this period.')).toBeVisible()
  await getButton(page, 'Quarter').click()
  await expect(page.getByRole('img', { name: /Chat reply time. Highest: 6 min/ })).toBeVisible()
  await getButton(page, 'Chat reply time: show the figures').click()
  await expect(page.getByRole('dialog').getByText('10 min')).toBeVisible()
})

test('a manager finds who made someone an admin', async ({ openApp, server }) => {
  await updateUser(server, await getUserId(server), { role: 'admin' })
  await createCompany(server, { name: 'Zürich Re' })
  const page = await openApp('management', { path: '/manage/audit-log' })
  await expect(getVisibleText(page, 'Zürich Re')).toBeVisible()
  await getTextbox(page, 'Search by person or record').fill('weber')
  await expect(getVisibleText(page, 'Zürich Re')).toBeHidden()
  await getButton(page, /Jonas Weber/).click()
  await expect(getVisibleText(page, 'Before: Member')).toBeVisible()
  await getButton(page, /All changes by Daniel Reuter/).click()
  await expect(getVisibleText(page, 'Zürich Re')).toBeVisible()
})

test('a manager downloads the requests', async ({ openApp, server }) => {
  await createRequest(server, { title: 'Tür klemmt' })
  const page = await openApp('management', { path: '/manage/exports' })
  const downloadEvent = page.waitForEvent('download')
  await getButton(page, /Requests/).click()
  const download = await downloadEvent
  expect(download.suggestedFilename()).toMatch(/^requests-\d{4}-\d\d-\d\d\.csv$/)
  expect(await readFile(await download.path(), 'utf8')).toContain('"Tür klemmt"')
})
