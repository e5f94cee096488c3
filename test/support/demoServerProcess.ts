// Forked by Jest, which cannot load the server's ES modules. Runs until the parent disconnects.
import { once } from 'node:events'

import setUpTemplateDatabase from './globalSetup'
import { startTestServer } from './testServer'

const dropDatabases = await setUpTemplateDatabase()
const serverCount = Number(process.argv[2])
const servers = await Promise.all(
  Array.from({ length: serverCount }, () => startTestServer({ hasDemoActivity: true }))
)
process.send(servers.map(({ url }) => url).join())
await once(process, 'disconnect')
await Promise.all(servers.map((server) => server.stop()))
await dropDatabases()
process.exit(0)
