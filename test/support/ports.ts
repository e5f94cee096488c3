import { randomInt } from 'node:crypto'

import { isPortFree } from '../../dev/server/ports'

/** Picks below the ephemeral range, where no outgoing connection can take the port before its use. */
export async function findFreePort() {
  for (;;) {
    const port = randomInt(11_000, 32_000)
    if (await isPortFree(port)) return port
  }
}
