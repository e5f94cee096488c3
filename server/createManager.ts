import { createDatabase } from './db/connection'
import { connectClient, migrateDatabase } from './db/migrate'
import { createFirstManager } from './features/management/createFirstManager'
import { assertNotDemoDatabase } from './features/tower/demoGuard'
import { systemClock } from './lib/clock'
import { loadSettings } from './lib/settings'
import { exitWithError, StartupError } from './lib/startup'

async function runCommand([email, name]: string[]): Promise<void> {
  if (!email || !name) throw new StartupError('Usage: npm run create-manager -- <e-mail> "<name>"')
  const { DATABASE_URL, PUBLIC_URL } = loadSettings()
  await assertNotDemoDatabase(DATABASE_URL)
  await migrateDatabase(DATABASE_URL)
  const client = await connectClient(DATABASE_URL)
  const context = { database: createDatabase(client), clock: systemClock }
  const manager = await createFirstManager(context, { email, name }).finally(() => client.end())
  console.log(`${manager.name} can now sign in as ${manager.email} at ${PUBLIC_URL}/app/`)
}

await runCommand(process.argv.slice(2)).catch(exitWithError)
