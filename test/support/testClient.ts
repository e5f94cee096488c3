import { randomUUID } from 'node:crypto'
import { once } from 'node:events'

import { buildRoutePath, type Route } from '@oriel/contract/route'
import WebSocket from 'ws'

import { waitUntil } from './waitUntil'

export async function connectSocket(serverUrl: string, accessToken: string) {
  const webSocket = new WebSocket(`${serverUrl.replace('http', 'ws')}/ws`, ['oriel', accessToken])
  const events = []
  webSocket.on('message', (data) => events.push(JSON.parse(String(data))))
  const closeCode = new Promise((resolve) => webSocket.on('close', resolve))
  await once(webSocket, 'message')

  const socket = {
    webSocket,
    events,
    closeCode,
    isOpen: () => webSocket.readyState === WebSocket.OPEN,
    send: (frame) => webSocket.send(JSON.stringify(frame)),
    getEvents: (type: string) => events.filter((event) => event.type === type),
    waitForEvent: (type: string, matches = (_event) => true) =>
      waitUntil(() => socket.getEvents(type).find(matches)),
    /** Sends `chat.send`, and returns its `chat.ack` or `chat.error`. */
    sendMessage({ clientId = randomUUID(), ...fields }) {
      const startIndex = events.length
      socket.send({ type: 'chat.send', clientId, ...fields })
      return waitUntil(() =>
        events
          .slice(startIndex)
          .find((event) => event.clientId === clientId && event.type !== 'chat.message')
      )
    },
    async close() {
      webSocket.close()
      await closeCode
    }
  }
  return socket
}

/** An HTTP and socket client. Without `grant` it is signed out. */
export function createTestClient(serverUrl: string, grant?) {
  /** Returns the response whatever its status. A Buffer `body` is sent as raw bytes. */
  async function request(route: Pick<Route, 'method' | 'path'>, { body, headers, ...input } = {}) {
    const isRaw = Buffer.isBuffer(body)
    const response = await fetch(serverUrl + buildRoutePath(route, input), {
      method: route.method,
      headers: {
        ...(grant && { authorization: `Bearer ${grant.accessToken}` }),
        ...(body !== undefined && {
          'content-type': isRaw ? 'application/octet-stream' : 'application/json'
        }),
        ...headers
      },
      body: isRaw ? body : JSON.stringify(body),
      redirect: 'manual'
    })
    const isJson = response.headers.get('content-type')?.includes('json')
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? await response.json() : Buffer.from(await response.arrayBuffer())
    }
  }

  /** Returns the body, and throws unless the status is 2xx. */
  async function call(route: Route, input?) {
    const { status, body } = await request(route, input)
    if (status >= 300)
      throw new Error(`${route.method} ${route.path}: ${status} ${JSON.stringify(body)}`)
    return body
  }

  return {
    ...grant,
    request,
    call,
    listItems: async (route: Route, input?) => (await call(route, input)).items,
    connect: (url = serverUrl) => connectSocket(url, grant.accessToken)
  }
}
