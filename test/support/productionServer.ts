import { randomBytes } from 'node:crypto'
import { fileURLToPath } from 'node:url'

import { findFreePort } from './ports'
import { startNodeServer } from './nodeProcess'

const PRODUCTION_ENTRY = fileURLToPath(new URL('../../server/dist/main.js', import.meta.url))

/** Starts the output of `npm run build`. `settings` needs the database and the mail server. */
export async function startProductionServer(
  settings: Record<string, string>,
  nodeOptions: string[] = []
) {
  const port = await findFreePort()
  const environment = {
    AUTH_SECRET: randomBytes(32).toString('base64'),
    ...settings,
    PORT: String(port),
    PUBLIC_URL: `http://localhost:${port}`
  }
  return {
    ...(await startNodeServer([...nodeOptions, PRODUCTION_ENTRY], environment)),
    environment
  }
}
