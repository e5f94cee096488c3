import { createHash } from 'node:crypto'
import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

import { officeRoutes } from '@oriel/contract/office/routes'
import { connectClient } from '@oriel/server/db/migrate'
import { resolveServerPath } from '@oriel/server/lib/paths'
import { readMigrationFiles } from 'drizzle-orm/migrator'
import { drizzle } from 'drizzle-orm/node-postgres'
import { migrate } from 'drizzle-orm/node-postgres/migrator'
import { describe, expect, onTestFinished, test } from 'vitest'

import { getBodies, getConversationId, listAllMessages } from '../fixtures/chat'
import { createTestDatabase } from '../support/databases'
import { startTestServer } from '../support/testServer'

const MIGRATION_DIRECTORY = resolveServerPath('db/migrations')
const RELEASES = [
  {
    version: '1.0.0',
    migrationCount: 10,
    checksum: '5dae3dc6bf84112052f12c7a9c3108da50e63d64248316c4bd62ce918021546f'
  }
]

/** Returns a copy of the migration directory whose journal ends after `migrationCount` entries. */
async function copyMigrations(migrationCount: number) {
  const directory = await mkdtemp(join(tmpdir(), 'oriel-migrations-'))
  onTestFinished(() => rm(directory, { recursive: true }))
  await cp(MIGRATION_DIRECTORY, directory, { recursive: true })
  const journalPath = join(directory, 'meta/_journal.json')
  const journal = JSON.parse(await readFile(journalPath, 'utf8'))
  const entries = journal.entries.slice(0, migrationCount)
  await writeFile(journalPath, JSON.stringify({ ...journal, entries }))
  return directory
}

async function createReleaseDatabase({ version, migrationCount }) {
  const databaseUrl = await createTestDatabase({ isEmpty: true })
  const client = await connectClient(databaseUrl)
  await migrate(drizzle({ client }), { migrationsFolder: await copyMigrations(migrationCount) })
  await client.query(await readFile(new URL(`${version}.sql`, import.meta.url), 'utf8'))
  await client.end()
  return databaseUrl
}

describe.each(RELEASES)('release $version', (release) => {
  test('its migrations are unchanged', () => {
    const migrations = readMigrationFiles({ migrationsFolder: MIGRATION_DIRECTORY })
    const hash = createHash('sha256')
    for (const { folderMillis, sql } of migrations.slice(0, release.migrationCount)) {
      // Git can check the files out with CRLF.
      hash.update(`${folderMillis}${sql.join()}`.replaceAll('\r', ''))
    }
    expect(hash.digest('hex')).toBe(release.checksum)
  })

  test('its database opens with its units and messages', async () => {
    const server = await startTestServer({ databaseUrl: await createReleaseDatabase(release) })
    onTestFinished(server.stop)
    const member = await server.getClient('member')

    const messages = await listAllMessages(member, await getConversationId(server))
    expect(getBodies(messages)).toEqual(['The tap is leaking'])
    expect(await member.listItems(officeRoutes.listUnits)).toMatchObject([
      { unitNumber: '12A', areaM2: 420.5, status: 'maintenance', companyName: 'Halden Partners' }
    ])
  })
})
