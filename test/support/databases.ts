import { randomBytes } from 'node:crypto'

import { getDevDatabaseUrl, replaceDatabaseName, runMaintenance } from '../../dev/server/database'

const createSuffix = () => randomBytes(4).toString('hex')

const runStatement = (statement: string, values?: string[]) =>
  runMaintenance(getDevDatabaseUrl(), (client) => client.query(statement, values))

/** Names the template of this run. Every database of the run starts with that name. */
export async function createTemplateDatabase() {
  const name = `oriel_test_${createSuffix()}`
  process.env.ORIEL_TEST_TEMPLATE = name
  await runStatement(`create database ${name} encoding 'UTF8' template template0`)
  return replaceDatabaseName(getDevDatabaseUrl(), name)
}

/** Returns the URL of a new database: a copy of the template, or one without tables. */
export async function createTestDatabase({ isEmpty = false } = {}) {
  const template = process.env.ORIEL_TEST_TEMPLATE
  const name = `${template}_${createSuffix()}`
  await runStatement(
    `create database ${name} encoding 'UTF8' template ${isEmpty ? 'template0' : template}`
  )
  return replaceDatabaseName(getDevDatabaseUrl(), name)
}

export async function dropTestDatabases() {
  const { rows } = await runStatement(
    'select datname from pg_database where starts_with(datname, $1)',
    [process.env.ORIEL_TEST_TEMPLATE]
  )
  for (const { datname } of rows) await runStatement(`drop database ${datname} with (force)`)
}
