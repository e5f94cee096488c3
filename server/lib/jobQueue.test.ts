import { createUser } from '@oriel/test/fixtures/team'
import { test } from '@oriel/test/support/serverTest'
import { waitUntil } from '@oriel/test/support/waitUntil'
import { sql } from 'drizzle-orm'
import { expect } from 'vitest'

async function waitForMessageIds({ standIns }, mailCount: number) {
  await waitUntil(() => standIns.mail.messages.length >= mailCount)
  return new Set(standIns.mail.messages.map(({ messageId }) => messageId))
}

test('a job that fails after sending its mail repeats the Message-ID', async ({ server }) => {
  await server.database.execute(
    sql`alter table users add check (welcome_mail_sent_at is null) not valid`
  )
  await createUser(server)
  expect((await waitForMessageIds(server, 2)).size).toBe(1)
})

test('the mails of two jobs have different Message-IDs', async ({ server }) => {
  await createUser(server)
  await createUser(server)
  expect((await waitForMessageIds(server, 2)).size).toBe(2)
})
