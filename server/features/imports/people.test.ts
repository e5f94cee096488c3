import { authRoutes } from '@oriel/contract/auth/routes'
import { exportRoutes } from '@oriel/contract/exports/routes'
import { importRoutes } from '@oriel/contract/imports/routes'
import { WELCOME_MAILS_PER_MINUTE } from '@oriel/contract/imports/schemas'
import { notificationRoutes } from '@oriel/contract/notifications/routes'
import { teamRoutes } from '@oriel/contract/team/routes'
import {
  describeProblems,
  getImport,
  importFile,
  NEW_PERSON_LINES,
  PEOPLE_HEADER,
  previewRows,
  uploadFile
} from '@oriel/test/fixtures/imports'
import { listAuditEntries } from '@oriel/test/fixtures/management'
import { createUser, deactivateUser, waitForWelcomeMail } from '@oriel/test/fixtures/team'
import { test } from '@oriel/test/support/serverTest'
import { expect } from 'vitest'

import { queueWelcomeMailsJob } from './welcomeMails'

const DEMOTED_ADMIN = 'Elena Marin,admin@halden.example,Halden Partners,Member'
const PROMOTED_MEMBER = 'Jonas Weber,member@halden.example,Halden Partners,Admin'

function importColleagues(management, count: number) {
  const lines = Array.from(
    { length: count },
    (_, index) => `P ${index},p${index}@x.example,Kestrel,`
  )
  return importFile(management, 'people', [PEOPLE_HEADER, ...lines])
}

function setSending(management, { id }, isSending: boolean) {
  return management.call(importRoutes.setWelcomeMailSending, {
    params: { id },
    body: { isSending }
  })
}

async function getWelcomeMails(management, applied) {
  return (await getImport(management, applied)).welcomeMails
}

async function sendFirstBatch(management, applied) {
  await setSending(management, applied, true)
  await expect
    .poll(() => getWelcomeMails(management, applied))
    .toMatchObject({ sentCount: WELCOME_MAILS_PER_MINUTE })
}

test('the preview tells added, changed and unchanged rows apart', async ({ management }) => {
  const lines = [...NEW_PERSON_LINES, PROMOTED_MEMBER, 'Priya Nair,MEMBER@kestrel.example,kestrel,']
  expect(await previewRows(management, 'people', lines)).toMatchObject([
    { id: 2, outcome: 'added' },
    { id: 3, outcome: 'changed', changes: { role: { from: 'member', to: 'admin' } } },
    { id: 4, outcome: 'unchanged' }
  ])
})

test('a person imported as Ben@Example.com signs in with the lower-case address', async ({
  server,
  management
}) => {
  await importFile(management, 'people', [PEOPLE_HEADER, 'Ben Ito, Ben@Example.com ,Kestrel,'])
  const { user } = await server.signIn('ben@example.com')
  expect(user).toMatchObject({ name: 'Ben Ito', role: 'member', companyName: 'Kestrel' })
})

test('the lower-case twin of an imported address cannot be added', async ({
  management,
  admin
}) => {
  await importFile(management, 'people', [PEOPLE_HEADER, 'Ben,Ben@Example.com,Halden Partners,'])
  const body = { name: 'Ben', email: 'ben@example.com' }
  expect((await admin.request(teamRoutes.createUser, { body })).body.code).toBe('email_taken')
})

test('each refused row names its cause', async ({ server, management }) => {
  const leaver = await createUser(server)
  await deactivateUser(server, leaver.id)
  const rows = await previewRows(management, 'people', [
    PEOPLE_HEADER,
    'Lea,reception@tower.example,Kestrel,',
    'Jonas,member@halden.example,Kestrel,',
    `Robin,${leaver.email},Halden Partners,`,
    'Ben,Ben@Example.com,Kestrel,',
    'Ben,ben@example.com,Kestrel,',
    'Cem,cem@example.com,Nowhere,',
    ',dora@example.com,Kestrel,',
    DEMOTED_ADMIN
  ])
  expect(describeProblems(rows)).toEqual([
    '2 email email_of_staff',
    '3 email email_of_other_company',
    '4 email email_of_leaver',
    '6 email duplicate_row',
    '7 companyName unknown_company',
    '8 name empty_cell',
    '9 role removes_last_admin'
  ])
})

test("a leaver's address matches the new user who has taken it over", async ({
  server,
  management
}) => {
  const { id, email } = await createUser(server)
  await deactivateUser(server, id)
  await createUser(server, { email, name: 'Robin' })
  const lines = [PEOPLE_HEADER, `Robin,${email},Halden Partners,`]
  expect(await previewRows(management, 'people', lines)).toMatchObject([{ outcome: 'unchanged' }])
})

test('name columns are joined without repeating a part', async ({ management }) => {
  const rows = await previewRows(management, 'people', [
    'Vorname;Name;E-Mail;Firma',
    'Ada;Reis;a@x.example;Kestrel',
    'Jan;Jansen;b@x.example;Kestrel',
    'Ben;Ben Ito;c@x.example;Kestrel'
  ])
  expect(rows.map(({ values }) => values.name)).toEqual(['Ada Reis', 'Jan Jansen', 'Ben Ito'])
})

test('one file can replace the last admin', async ({ management, admin, member }) => {
  await importFile(management, 'people', [PEOPLE_HEADER, DEMOTED_ADMIN, PROMOTED_MEMBER])
  expect((await admin.call(authRoutes.getCurrentUser)).role).toBe('member')
  expect((await member.call(authRoutes.getCurrentUser)).role).toBe('admin')
})

test('an admin who is not in the file lets it demote another', async ({ server, management }) => {
  await createUser(server, { role: 'admin' })
  const rows = await previewRows(management, 'people', [PEOPLE_HEADER, DEMOTED_ADMIN])
  expect(rows).toMatchObject([{ outcome: 'changed' }])
})

test("a role change closes the user's sockets", async ({ management, member }) => {
  const socket = await member.connect()
  await importFile(management, 'people', [PEOPLE_HEADER, PROMOTED_MEMBER])
  await expect.poll(socket.isOpen).toBe(false)
})

test('a user who has signed in keeps their own language', async ({ management, member }) => {
  const lines = [
    'Name,E-mail,Company,Language',
    `Jonas Weber,${member.user.email},Halden Partners,de`
  ]
  expect(await previewRows(management, 'people', lines)).toMatchObject([{ outcome: 'unchanged' }])
})

test('importing a file again changes no user', async ({ server, management }) => {
  const lines = [...NEW_PERSON_LINES, PROMOTED_MEMBER]
  await importFile(management, 'people', lines)
  const repeated = await importFile(management, 'people', lines)
  const userEntries = (await listAuditEntries(server)).filter(({ entity }) => entity === 'user')
  expect(repeated.preview.counts).toEqual({ added: 0, changed: 0, unchanged: 2, refused: 0 })
  expect(userEntries).toMatchObject([
    { action: 'created', label: 'Ada Reis', actorId: management.user.id },
    { action: 'updated', label: 'Jonas Weber' }
  ])
})

test("a company's admins get one notification for all added colleagues", async ({
  management,
  otherAdmin
}) => {
  await importColleagues(management, 3)
  const items = await otherAdmin.listItems(notificationRoutes.listNotifications)
  expect(items).toHaveLength(1)
  expect(JSON.stringify(items)).toContain('3 people were added to your team')
})

test('no welcome mail is queued until management starts them', async ({ server, management }) => {
  const applied = await importColleagues(management, 2)
  await server.runJob(queueWelcomeMailsJob)
  expect(await getWelcomeMails(management, applied)).toMatchObject({
    waitingCount: 2,
    sentCount: 0
  })
})

test("a welcome mail is in the row's language", async ({ server, management }) => {
  const lines = ['Name,E-mail,Company,Language', 'Ute,ute@x.example,Kestrel,Deutsch']
  await setSending(management, await importFile(management, 'people', lines), true)
  expect((await waitForWelcomeMail(server, 'ute@x.example')).subject).toContain('Willkommen')
})

test('welcome mails are limited per minute', async ({ server, management }) => {
  const applied = await importColleagues(management, WELCOME_MAILS_PER_MINUTE + 5)
  server.clock.setTime('2027-06-15T07:02:00.000Z')
  await sendFirstBatch(management, applied)
  await server.runJob(queueWelcomeMailsJob)
  expect((await getWelcomeMails(management, applied)).waitingCount).toBe(5)
  server.clock.advanceMinutes(1)
  await server.runJob(queueWelcomeMailsJob)
  expect((await getWelcomeMails(management, applied)).waitingCount).toBe(0)
})

test('pausing stops the welcome mails that are still waiting', async ({ server, management }) => {
  const applied = await importColleagues(management, WELCOME_MAILS_PER_MINUTE + 5)
  await sendFirstBatch(management, applied)
  await setSending(management, applied, false)
  server.clock.advanceMinutes(1)
  await server.runJob(queueWelcomeMailsJob)
  expect((await getWelcomeMails(management, applied)).waitingCount).toBe(5)
})

test('no more welcome mails are queued while the mail server is down', async ({
  server,
  management
}) => {
  const applied = await importColleagues(management, WELCOME_MAILS_PER_MINUTE + 5)
  server.standIns.mail.isAvailable = false
  await setSending(management, applied, true)
  server.clock.advanceMinutes(1)
  await server.runJob(queueWelcomeMailsJob)
  expect((await getWelcomeMails(management, applied)).waitingCount).toBe(5)
})

test('the people export previews as unchanged', async ({ server, management }) => {
  await createUser(server, { name: '=Robin' })
  const content = await management.call(exportRoutes.exportRecords, { params: { kind: 'people' } })
  const { preview, rowCount } = await uploadFile(management, 'people', content)
  expect(preview.counts.unchanged).toBe(rowCount)
})
