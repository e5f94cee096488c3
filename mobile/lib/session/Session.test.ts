import { ApiError, commonErrors } from '@oriel/contract/errors'
import { startApp } from '@oriel/test/support/appRuntime'
import {
  FIRST_USER,
  SECOND_USER,
  signInUser,
  startStandInApp
} from '@oriel/test/support/standInApp'
import { expect, test, vi } from 'vitest'

import { NetworkError } from '../api/request'
import { draftActions } from '../store/draftsSlice'

async function startWithPrivateData() {
  const started = await startStandInApp()
  const { app, services } = started
  app.store.dispatch(draftActions.saved({ key: 'form', value: 'private draft' }))
  app.sendText('conversation', 'private message')
  app.cache.queryClient.setQueryData(['/invoices'], { items: ['private invoice'] })
  services.files.photos.set('photo', new ArrayBuffer(1))
  await vi.advanceTimersByTimeAsync(2000)
  return started
}

async function expireSession({ app, authApi }) {
  await authApi.revokeSession()
  app.session.invalidateAccessToken(await app.session.getAccessToken())
  await expect(app.session.getAccessToken()).rejects.toMatchObject({ status: 401 })
}

async function expectNoPrivateData({ app, services }) {
  await vi.advanceTimersByTimeAsync(2000)
  expect(JSON.stringify([app.store.getState(), ...services.storage.items])).not.toContain('private')
  expect(app.cache.queryClient.getQueryData(['/invoices'])).toBeUndefined()
  expect(services.files.photos.size).toBe(0)
}

test('parallel callers and the socket share one refresh of an expired token', async () => {
  const { app, authApi } = await startStandInApp()
  vi.setSystemTime(Date.now() + 16 * 60_000)
  app.realtime.start()
  const tokens = await Promise.all(Array.from({ length: 4 }, () => app.session.getAccessToken()))
  expect(new Set(tokens).size).toBe(1)
  expect(authApi.refreshCount).toBe(1)
})

test.each([new NetworkError('offline'), new ApiError(commonErrors.unavailable)])(
  'a cold start whose refresh fails with "$message" keeps the session and the cache',
  async (failure) => {
    const { app, services, authApi } = await startWithPrivateData()
    app.stop()
    authApi.failure = failure
    const restartedApp = await startApp(services)
    await vi.advanceTimersByTimeAsync(60_000)
    expect(restartedApp.store.getState().session.user).toEqual(FIRST_USER)
    expect(restartedApp.cache.queryClient.getQueryData(['/invoices'])).toEqual({
      items: ['private invoice']
    })
  }
)

test('signing out wipes the cache, drafts, outbox and photos', async () => {
  const started = await startWithPrivateData()
  started.app.session.signOut()
  await expectNoPrivateData(started)
})

test('after an expired session, drafts and outbox return for the same user', async () => {
  const started = await startWithPrivateData()
  await expireSession(started)
  await signInUser(started.app, FIRST_USER)
  expect(started.app.store.getState()).toMatchObject({
    drafts: { form: 'private draft' },
    outbox: [{ frame: { body: 'private message' } }]
  })
})

test('an expired session removes the stored cache', async () => {
  const started = await startWithPrivateData()
  await expireSession(started)
  await vi.advanceTimersByTimeAsync(2000)
  expect([...started.services.storage.items.values()].join()).not.toContain('private invoice')
})

test('after an expired session, another user finds nothing', async () => {
  const started = await startWithPrivateData()
  await expireSession(started)
  await signInUser(started.app, SECOND_USER)
  await expectNoPrivateData(started)
})

test('an offline sign-out survives a restart, blocks refreshes and is sent on reconnect', async () => {
  const { app, services, authApi } = await startStandInApp()
  authApi.failure = new NetworkError('offline')
  services.hasNetwork$.next(false)
  app.session.signOut()
  app.stop()
  await startApp(services)
  await vi.advanceTimersByTimeAsync(1000)
  expect(authApi.hasSession()).toBe(true)

  authApi.failure = undefined
  services.hasNetwork$.next(true)
  await vi.advanceTimersByTimeAsync(0)

  expect(authApi.hasSession()).toBe(false)
  expect(authApi.refreshCount).toBe(0)
})
