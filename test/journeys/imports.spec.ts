import { readFile } from 'node:fs/promises'

import { IMPORT_MAX_BYTES } from '@oriel/contract/imports/schemas'
import { expect } from '@playwright/test'

import {
  buildWorkbook,
  chooseFile,
  confirmImport,
  NEW_PERSON_LINES,
  PEOPLE_HEADER,
  uploadFile
} from '../fixtures/imports'
import { listWelcomeMails } from '../fixtures/team'
import { getButton, getVisibleText, WIDE_VIEWPORT } from '../support/browserApp'
import { test } from '../support/journeyTest'

const path = '/manage/imports'

test('a refused row is corrected, and the imported person is welcomed', async ({
  openApp,
  server
}) => {
  const page = await openApp('management', { path })
  const uploadButton = getButton(page, 'Upload people')
  await chooseFile(uploadButton, 'people.csv', [PEOPLE_HEADER, 'Ada Reis,Ada@X.example,Kestral,'])
  await expect(page.getByTestId('import-row')).toContainText(/Row 2.*No company has this name/)

  const rows = [PEOPLE_HEADER.split(','), ['Ada Reis', 'Ada@X.example', 'Kestrel']]
  await chooseFile(
    getButton(page, 'Upload the corrected file'),
    'people.xlsx',
    await buildWorkbook({ People: rows })
  )
  await confirmImport(page, 'Import 1 row')
  await getButton(page, 'Send 1 welcome mail').click()
  await getButton(page, 'Start sending').click()
  await expect(getVisibleText(page, '1 of 1 sent')).toBeVisible()
  expect(listWelcomeMails(server, 'ada@x.example')).toHaveLength(1)

  await getButton(page, 'Back').click()
  await expect(getButton(page, /^people\./)).toHaveText([/people\.xlsx.*Imported/])
})

test('an unknown column is matched, and an ambiguous number is settled', async ({ openApp }) => {
  const member = await openApp('member', { path: '/office' })
  const page = await openApp('management', { path, viewport: WIDE_VIEWPORT })
  await chooseFile(getButton(page, 'Upload companies'), 'units.csv', [
    'Company;Lot;Area',
    'Halden Partners;12A;3.000'
  ])
  await getButton(page, 'Match columns').click()
  await getButton(page, 'Unit: Not imported').click()
  await page.getByRole('radio', { name: /^B · Lot/ }).click()
  await getButton(page, 'Save and check').click()
  await expect(page.getByTestId('import-row')).toContainText(/Row 2.*“3\.000”/)

  await getButton(page, /^Number format/).click()
  await page.getByRole('radio', { name: /^Decimal comma/ }).click()
  await expect(page.getByTestId('import-row')).toContainText('Area: 420 m² → 3,000 m²')
  await confirmImport(page, 'Import 1 row')
  await expect(getVisibleText(member, '3,000 m²')).toBeVisible()
})

test('a file that cannot be read is refused with the cause', async ({ openApp }) => {
  const page = await openApp('management', { path })
  const uploadButton = getButton(page, 'Upload companies')
  await chooseFile(uploadButton, 'latin1.csv', Buffer.from('Firma\nMüller', 'latin1'))
  await expect(getVisibleText(page, 'Save it as “CSV UTF-8”')).toBeVisible()
  await chooseFile(uploadButton, 'large.csv', Buffer.alloc(IMPORT_MAX_BYTES + 1))
  await expect(getVisibleText(page, 'This file is larger than 10 MB')).toBeVisible()
})

test('a template can be downloaded', async ({ openApp }) => {
  const page = await openApp('management', { path })
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Get template').last().click()
  ])
  expect(await readFile(await download.path(), 'utf8')).toContain('Name,E-mail,Company,Role')
})

test('a discarded draft leaves the list', async ({ openApp, server }) => {
  const { id } = await uploadFile(await server.getClient('management'), 'people', NEW_PERSON_LINES)
  const page = await openApp('management', { path: `${path}/${id}` })
  await getButton(page, 'Discard draft').click()
  await getButton(page.getByRole('dialog'), 'Discard draft').click()
  await expect(getVisibleText(page, 'Nothing uploaded yet')).toBeVisible()
})
