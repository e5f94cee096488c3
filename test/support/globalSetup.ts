import { seedDirectory } from '../../dev/server/seed/directory'
import { createTemplateDatabase, dropTestDatabases } from './databases'
import { startTestServer } from './testServer'

export default async function setUpTemplateDatabase() {
  const server = await startTestServer({ databaseUrl: await createTemplateDatabase() })
  await seedDirectory(server.context)
  await server.stop()
  return dropTestDatabases
}
