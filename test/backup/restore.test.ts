import { execFile } from 'node:child_process'
import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { promisify } from 'node:util'

import { invoiceRoutes } from '@oriel/contract/invoices/routes'
import { requestRoutes } from '@oriel/contract/requests/routes'
import { connectClient } from '@oriel/server/db/migrate'
import { afterAll, beforeAll, expect, test } from 'vitest'

import { uploadPhoto } from '../fixtures/photos'
import { createRequest } from '../fixtures/requests'
import { createTestDatabase } from '../support/databases'
import { startTestServer } from '../support/testServer'

const runCommand = promisify(execFile)

let original
let restoredSnapshot
let restoredServer

/** Returns each table's row count and checksum, and the sequences, indexes, constraints and triggers. */
async function takeSnapshot(databaseUrl: string) {
  const client = await connectClient(databaseUrl)
  const selectRows = async (statement: string) => (await client.query(statement)).rows
  const tables = {}
  for (const { name } of await selectRows(
    'select relid::regclass as name from pg_stat_user_tables'
  )) {
    const [summary] = await selectRows(`
      select count(*)::int as "rowCount", md5(string_agg(item::text, '' order by item::text))
      from ${name} item`)
    tables[name] = summary
  }
  const schemaObjects = await selectRows(`
    select concat(sequencename, ' ', last_value) as name from pg_sequences
    union all select indexname from pg_indexes where schemaname = 'public'
    union all select conname from pg_constraint where connamespace = 'public'::regnamespace
    union all select tgname from pg_trigger where not tgisinternal
    order by name`)
  await client.end()
  return { tables, schemaObjects }
}

async function downloadFiles(server, { request, invoice }) {
  const admin = await server.getClient('admin')
  return {
    photo: await admin.call(requestRoutes.getRequestPhoto, { params: request }),
    pdf: await admin.call(invoiceRoutes.getInvoicePdf, { params: invoice })
  }
}

async function createDemoTower(databaseUrl: string) {
  const server = await startTestServer({ databaseUrl, hasDemoActivity: true })
  const [member, admin] = await server.signInAll(['member', 'admin'])
  const request = await createRequest(server, { photoId: await uploadPhoto(member) })
  const [invoice] = await admin.listItems(invoiceRoutes.listInvoices)
  const files = await downloadFiles(server, { request, invoice })
  await server.stop()
  return { request, invoice, files, snapshot: await takeSnapshot(databaseUrl) }
}

async function dumpAndRestore(sourceUrl: string, targetUrl: string) {
  const directory = await mkdtemp(join(tmpdir(), 'oriel-backup-'))
  const dumpPath = join(directory, 'oriel.dump')
  try {
    await runCommand('pg_dump', ['--format=custom', `--file=${dumpPath}`, sourceUrl])
    await runCommand('pg_restore', [
      '--no-owner',
      '--single-transaction',
      `--dbname=${targetUrl}`,
      dumpPath
    ])
  } finally {
    await rm(directory, { recursive: true })
  }
}

beforeAll(async () => {
  const sourceUrl = await createTestDatabase()
  const targetUrl = await createTestDatabase({ isEmpty: true })
  original = await createDemoTower(sourceUrl)
  await dumpAndRestore(sourceUrl, targetUrl)
  restoredSnapshot = await takeSnapshot(targetUrl)
  restoredServer = await startTestServer({ databaseUrl: targetUrl })
}, 240_000)

afterAll(() => restoredServer?.stop())

test('a restored database has every row, sequence, index, constraint and trigger', () => {
  expect(restoredSnapshot.tables.photos.rowCount).toBeGreaterThan(0)
  expect(restoredSnapshot.tables.invoice_documents.rowCount).toBeGreaterThan(0)
  expect(restoredSnapshot).toEqual(original.snapshot)
})

test('a restored server serves the same photo and the same PDF', async () => {
  const { photo, pdf } = await downloadFiles(restoredServer, original)
  expect(pdf.toString('latin1')).toMatch(/^%PDF/)
  expect(pdf.equals(original.files.pdf)).toBe(true)
  expect(photo.equals(original.files.photo)).toBe(true)
})

test('a restored server continues the numbering of requests', async () => {
  expect((await createRequest(restoredServer)).number).toBe(original.request.number + 1)
})
