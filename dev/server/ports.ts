import { once } from 'node:events'
import { type AddressInfo, createServer, type Server } from 'node:net'

/** Listens on a free loopback port, or on `port`, and returns the port. */
export async function listenOnLoopback(server: Server, port = 0): Promise<number> {
  await once(server.listen(port, '127.0.0.1'), 'listening')
  return (server.address() as AddressInfo).port
}

export async function isPortFree(port: number): Promise<boolean> {
  const probe = createServer()
  try {
    await listenOnLoopback(probe, port)
  } catch {
    return false
  }
  await once(probe.close(), 'close')
  return true
}
