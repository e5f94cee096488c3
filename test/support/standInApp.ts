import { onTestFinished, vi } from 'vitest'

import { createAuthApiStandIn } from '../standIns/authApi'
import { createSocketStandIn } from '../standIns/socket'
import { createNodeServices, startApp } from './appRuntime'

export const FIRST_USER = { id: 'user-1', email: 'first@example.com', role: 'member', locale: 'en' }
export const SECOND_USER = {
  id: 'user-2',
  email: 'second@example.com',
  role: 'member',
  locale: 'en'
}

// fetch rejects port 1 without opening a connection, so every HTTP request is a network error.
const UNREACHABLE_URL = 'http://127.0.0.1:1'

export async function signInUser(app, { email }) {
  const { authApi } = app.services
  await authApi.requestCode(email)
  await app.session.signIn(() => authApi.verifyCode(email, authApi.codesByEmail.get(email)))
  await vi.advanceTimersByTimeAsync(0)
}

/** Starts the app on fake timers with the auth and socket stand-ins, signed in as FIRST_USER. */
export async function startStandInApp() {
  vi.useFakeTimers()
  onTestFinished(() => void vi.useRealTimers())
  const socket = createSocketStandIn()
  const authApi = createAuthApiStandIn([FIRST_USER, SECOND_USER])
  const services = createNodeServices(UNREACHABLE_URL, { authApi, openSocket: socket.open })
  const app = await startApp(services)
  await signInUser(app, FIRST_USER)
  return { app, services, socket, authApi }
}
