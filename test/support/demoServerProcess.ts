// Forked by Jest, which cannot load the server's ES modules. Runs until the parent disconnects.
import { once } from 'node:events'

import setUpTemplateDatabase from './globalSetup'
import { startTestServer } from './testServer'

const dropDatabases = await setUpTemplateDatabase()
const server = await startTestServer({ hasDemoActivity: true })
process.send(server.url)
await once(process, 'disconnect')
await server.stop()
await dropDatabases()
process.exit(0)
