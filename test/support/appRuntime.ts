import { QueryObserver } from '@tanstack/react-query'
import { BehaviorSubject, Subject } from 'rxjs'
import { onTestFinished } from 'vitest'
import WebSocket from 'ws'

import { getMessageWindowOptions } from '@/lib/chat/messageWindow'
import { getRouteKey } from '@/lib/query/RouteCache'
import { createWebSocketOpener } from '@/lib/realtime/socket'
import { startRuntime } from '@/lib/runtime'
import { createHttpAuthApi } from '@/lib/session/authApi'

import { TEST_LOGINS } from '../../dev/server/testLogins'
import { createMemoryFiles, createMemoryStorage, createMemoryTokenStore } from '../standIns/device'
import { waitUntil } from './waitUntil'

/** Like a browser's WebSocket, it reports a failure through `close` without throwing. */
class BrowserWebSocket extends WebSocket {
  constructor(url, protocols) {
    super(url, protocols)
    this.on('error', () => undefined)
  }
}

/** The app's real HTTP and socket code, with a device held in memory. */
export function createNodeServices(serverUrl: string, overrides = {}) {
  globalThis.WebSocket = BrowserWebSocket
  const server = { url: serverUrl, appVersion: '1.0.0' }
  return {
    server,
    authApi: createHttpAuthApi(server, createMemoryTokenStore()),
    openSocket: createWebSocketOpener(serverUrl),
    storage: createMemoryStorage(),
    files: createMemoryFiles(),
    deviceLocale: 'en',
    hasNetwork$: new BehaviorSubject(true),
    isForeground$: new Subject(),
    isSuspended$: new Subject(),
    ...overrides
  }
}

/** Starts the app without its screens. Starting again with the same `services` is a restart. */
export async function startApp(services) {
  const { runtime, subscription } = await startRuntime(services)
  const { api, cache } = runtime
  onTestFinished(() => subscription.unsubscribe())

  /** Keeps a query active, as a mounted screen does. Returns a getter of its data. */
  function observeQuery(options) {
    const observer = new QueryObserver(cache.queryClient, options)
    subscription.add(observer.subscribe(() => undefined))
    return () => observer.getCurrentResult().data
  }

  return {
    ...runtime,
    stop: () => subscription.unsubscribe(),
    observeRoute: (route, input = {}) =>
      observeQuery({ queryKey: getRouteKey(route, input), queryFn: () => api.call(route, input) }),
    observeMessages: (conversationId: string) =>
      observeQuery(
        getMessageWindowOptions({ api, queryClient: cache.queryClient }, { conversationId })
      ),
    sendText: (conversationId: string, body: string) =>
      runtime.outbox.enqueue({
        frame: { clientId: crypto.randomUUID(), conversationId, body },
        imageAspectRatio: null,
        queuedAt: runtime.clock.now()
      }),
    waitForStatus: (status: string) => waitUntil(() => runtime.realtime.status$.value === status)
  }
}

export async function signInApp(app, server, login: string) {
  const email = TEST_LOGINS[login] ?? login
  await app.services.authApi.requestCode(email)
  await app.session.signIn((authApi) => authApi.verifyCode(email, server.getSignInCode(email)))
  await app.waitForStatus('open')
}

export async function startSignedInApp(server, login: string, serverUrl = server.url) {
  const app = await startApp(createNodeServices(serverUrl))
  await signInApp(app, server, login)
  return app
}
