import { connect, createServer, type Socket } from 'node:net'

import { listenOnLoopback } from '../../dev/server/ports'

/** A loopback proxy that injects network faults. `getTarget` is called for each connection. */
export async function startTcpProxy(
  getTarget: () => { port: number; host?: string } | { path: string }
) {
  const sockets = new Set<Socket>()
  let isAccepting = true

  const server = createServer((client) => {
    if (!isAccepting) return client.destroy()
    const upstream = connect({ host: '127.0.0.1', ...getTarget() })
    for (const [source, destination] of [
      [client, upstream],
      [upstream, client]
    ]) {
      sockets.add(source)
      source.setNoDelay().pipe(destination)
      source.on('error', () => destination.destroy())
      source.on('close', () => {
        sockets.delete(source)
        destination.destroySoon()
      })
    }
  })
  const port = await listenOnLoopback(server)

  function cutConnections() {
    for (const socket of sockets) socket.destroy()
  }

  return {
    port,
    url: `http://127.0.0.1:${port}`,
    cutConnections,
    setOnline(isOnline: boolean) {
      isAccepting = isOnline
      if (!isOnline) cutConnections()
    },
    stop() {
      server.close()
      cutConnections()
    }
  }
}
