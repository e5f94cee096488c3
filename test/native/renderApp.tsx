import { authRoutes } from '@oriel/contract/auth/routes'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { act, cleanup, configure, render } from '@testing-library/react-native'
import { Linking } from 'react-native'

import { App } from '@/app/App'
import { preloadLazyComponents } from '@/components/shell/createLazyComponent'
import { requestJson } from '@/lib/api/request'
import { createDeviceServices } from '@/lib/device/createDeviceServices'
import { refreshTokenStore } from '@/lib/device/refreshTokenStore'
import { startRuntime } from '@/lib/runtime'

import { createStoreBillingStandIn } from '../../dev/app/storeBilling'
import { TEST_LOGINS } from '../../dev/server/testLogins'

export const serverUrl = process.env.ORIEL_TEST_SERVER_URL
const { fetch, AbortController, WebSocket } = globalThis.nodeNetwork
const subscriptions = []
const refreshTokensByLogin = new Map()

/** Like a phone's WebSocket, it reports a failure through `close` without throwing. */
class PhoneWebSocket extends WebSocket {
  constructor(url, protocols) {
    super(url, protocols)
    this.on('error', () => undefined)
  }
}

Object.assign(globalThis, { fetch, AbortController, WebSocket: PhoneWebSocket })
configure({ asyncUtilTimeout: 30_000 })

// With an empty cache, this transforms every screen, which must not count against a test's timeout.
beforeAll(preloadLazyComponents, 600_000)

// Responses and socket events from the real server arrive at any time, outside `act`.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false
})

afterEach(async () => {
  await cleanup()
  await act(() => subscriptions.splice(0).forEach((subscription) => subscription.unsubscribe()))
  await AsyncStorage.clear()
})

export async function getSignInCode(email: string) {
  const mails = await (await fetch(`${serverUrl}/dev/mail.json`)).json()
  return mails
    .find(({ to, subject }) => to === email && /^\d{6} /.test(subject))
    .subject.slice(0, 6)
}

/** Signs in outside the app, and returns a function that calls a route as `login`. */
export async function createApiCaller(login: string) {
  const { server } = createDeviceServices(serverUrl)
  const email = TEST_LOGINS[login] ?? login
  await requestJson(server, authRoutes.requestCode, { body: { email } })
  const body = { email, code: await getSignInCode(email) }
  const { accessToken } = await requestJson(server, authRoutes.verifyCode, { body })
  return (route, input = {}) => requestJson(server, route, input, accessToken)
}

async function startSession({ services, session }, login: string) {
  const email = TEST_LOGINS[login] ?? login
  await services.authApi.requestCode(email)
  const code = await getSignInCode(email)
  await session.signIn((authApi) => authApi.verifyCode(email, code))
}

/** A faster `signIn` option for tests that leave the session unchanged. */
export async function resumeSharedSession(runtime, login: string) {
  if (refreshTokensByLogin.has(login)) {
    await refreshTokenStore.write(refreshTokensByLogin.get(login))
    await runtime.session.signIn((authApi) => authApi.refreshSession())
  } else {
    await startSession(runtime, login)
    refreshTokensByLogin.set(login, await refreshTokenStore.read())
  }
}

/** Renders the whole app with the phone's services against the demo server, opened at `path`. */
export async function renderApp({
  login = undefined,
  path = '/',
  hasStoreBilling = false,
  signIn = startSession
} = {}) {
  const services = createDeviceServices(serverUrl)
  const storeBilling = hasStoreBilling ? createStoreBillingStandIn(services) : undefined
  const { runtime, subscription } = await startRuntime({ ...services, storeBilling })
  subscriptions.push(subscription)
  if (login) await signIn(runtime, login)
  const call = (route, input = {}) => runtime.api.call(route, input)
  const client = {
    user: runtime.store.getState().session.user,
    call,
    listItems: async (route, input) => (await call(route, input)).items
  }
  jest
    .spyOn(Linking, 'getInitialURL')
    .mockResolvedValue(`oriel://${typeof path === 'string' ? path : await path(client)}`)
  await render(<App runtime={runtime} />)
  return runtime
}
