import { createServer } from './createServer'
import { assertNotDemoDatabase } from './features/tower/demoGuard'
import { WEB_APP_DIRECTORY } from './lib/paths'
import { loadSettings } from './lib/settings'
import { runUntilSignal } from './lib/startup'
import { createServices } from './services'

await runUntilSignal(async () => {
  const settings = loadSettings()
  await assertNotDemoDatabase(settings.DATABASE_URL)
  const server = await createServer({
    settings,
    services: createServices(settings),
    webAppDirectory: WEB_APP_DIRECTORY
  })
  await server.listen()
  return server.stop
})
