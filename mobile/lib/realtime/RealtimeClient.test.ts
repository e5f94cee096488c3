import { HEARTBEAT_INTERVAL_MS, SOCKET_CLOSE_CODES } from '@oriel/contract/socket'
import { startStandInApp } from '@oriel/test/support/standInApp'
import { expect, test, vi } from 'vitest'

import { MAX_BACKOFF_MS } from './RealtimeClient'

test('a responsive socket is kept', async () => {
  const { socket } = await startStandInApp()
  await vi.advanceTimersByTimeAsync(10 * HEARTBEAT_INTERVAL_MS)
  expect(socket.attemptCount).toBe(1)
})

test('a half-open socket is replaced within two heartbeat intervals', async () => {
  const { socket } = await startStandInApp()
  socket.mode = 'silent'
  await vi.advanceTimersByTimeAsync(2 * HEARTBEAT_INTERVAL_MS)
  expect(socket.attemptCount).toBe(2)
  expect(socket.getOpenCount()).toBe(1)
})

test('a dropped socket is connecting, and offline after a failed attempt', async () => {
  const { app, socket } = await startStandInApp()
  socket.mode = 'refusing'
  socket.close()
  expect(app.realtime.status$.value).toBe('connecting')
  await vi.advanceTimersByTimeAsync(500)
  expect(app.realtime.status$.value).toBe('offline')
})

test.each(['hasNetwork$', 'isForeground$'])(
  '%s opens one socket at once when the backoff is at its cap',
  async (signal) => {
    const { app, services, socket } = await startStandInApp()
    socket.mode = 'refusing'
    socket.close()
    services[signal].next(false)
    await vi.advanceTimersByTimeAsync(10 * MAX_BACKOFF_MS)
    expect(socket.attemptCount).toBeLessThan(30)

    socket.mode = 'responsive'
    services[signal].next(true)
    await vi.advanceTimersByTimeAsync(0)

    expect(app.realtime.status$.value).toBe('open')
    expect(socket.getOpenCount()).toBe(1)
  }
)

test('a revoked session closes the socket and leads to sign-in', async () => {
  const { app, socket, authApi } = await startStandInApp()
  await authApi.revokeSession()
  socket.close(SOCKET_CLOSE_CODES.reauthenticate)
  await vi.advanceTimersByTimeAsync(MAX_BACKOFF_MS)
  expect(app.store.getState().session.user).toBeNull()
  expect(socket.getOpenCount()).toBe(0)
})

test('a suspended app has no socket until it resumes', async () => {
  const { app, services, socket } = await startStandInApp()
  services.isSuspended$.next(true)
  services.hasNetwork$.next(false)
  services.hasNetwork$.next(true)
  await vi.advanceTimersByTimeAsync(MAX_BACKOFF_MS)
  expect(socket.getOpenCount()).toBe(0)

  services.isSuspended$.next(false)
  await vi.advanceTimersByTimeAsync(0)

  expect(app.realtime.status$.value).toBe('open')
})

test('a suspended app keeps its socket until its last message is acknowledged', async () => {
  const { app, services, socket } = await startStandInApp()
  app.sendText('conversation-1', 'On my way')
  services.isSuspended$.next(true)
  await vi.advanceTimersByTimeAsync(0)
  expect(socket.getOpenCount()).toBe(1)

  const { clientId } = socket.sentFrames.find(({ type }) => type === 'chat.send')
  socket.emit({ type: 'chat.ack', clientId, id: 'message-1' })
  await vi.advanceTimersByTimeAsync(0)

  expect(socket.getOpenCount()).toBe(0)
})
