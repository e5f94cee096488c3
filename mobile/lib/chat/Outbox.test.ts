import { startApp } from '@oriel/test/support/appRuntime'
import { startStandInApp } from '@oriel/test/support/standInApp'
import { expect, test, vi } from 'vitest'

import { ACK_TIMEOUT_MS, MAX_INTERNAL_ERRORS } from './Outbox'

const getSendFrames = (socket) => socket.sentFrames.filter(({ type }) => type === 'chat.send')
const getSentBodies = (socket) => getSendFrames(socket).map(({ body }) => body)

async function answerLastFrame(socket, errorCode?) {
  const { clientId } = getSendFrames(socket).at(-1)
  socket.emit(
    errorCode
      ? { type: 'chat.error', clientId, code: errorCode }
      : { type: 'chat.ack', clientId, id: 'stored' }
  )
  await vi.advanceTimersByTimeAsync(1000)
}

test('messages queued offline are sent in order after a restart and a failed first attempt', async () => {
  const { app, services, socket } = await startStandInApp()
  services.hasNetwork$.next(false)
  for (const body of ['A', 'B', 'C']) app.sendText('conversation', body)
  app.stop()

  services.hasNetwork$.next(true)
  const restartedApp = await startApp(services)
  await vi.advanceTimersByTimeAsync(0)
  for (const errorCode of ['unavailable', undefined, undefined, undefined])
    await answerLastFrame(socket, errorCode)

  expect(getSentBodies(socket)).toEqual(['A', 'A', 'B', 'C'])
  expect(restartedApp.store.getState().outbox).toEqual([])
})

test('an unacknowledged message is resent with the same clientId', async () => {
  const { app, socket } = await startStandInApp()
  app.sendText('conversation', 'A')
  await vi.advanceTimersByTimeAsync(ACK_TIMEOUT_MS)
  const [firstFrame] = getSendFrames(socket)
  expect(getSendFrames(socket)).toEqual([firstFrame, firstFrame])
})

test('an unacknowledged message does not block another conversation', async () => {
  const { app, socket } = await startStandInApp()
  app.sendText('first', 'A')
  app.sendText('first', 'B')
  app.sendText('second', 'C')
  expect(getSentBodies(socket)).toEqual(['A', 'C'])
})

test('a refused message is kept, and is sent again only on retry', async () => {
  const { app, socket } = await startStandInApp()
  app.sendText('conversation', 'A')
  app.sendText('conversation', 'B')
  await answerLastFrame(socket, 'not_found')
  await answerLastFrame(socket)
  const [refusedEntry] = app.store.getState().outbox
  expect(refusedEntry.errorCode).toBe('not_found')

  app.outbox.retry(refusedEntry.frame.clientId)
  expect(getSentBodies(socket)).toEqual(['A', 'B', 'A'])
})

test('a message is refused after repeated internal errors', async () => {
  const { app, socket } = await startStandInApp()
  app.sendText('conversation', 'A')
  for (let count = 0; count < MAX_INTERNAL_ERRORS; count++)
    await answerLastFrame(socket, 'internal_error')
  expect(getSendFrames(socket)).toHaveLength(MAX_INTERNAL_ERRORS)
  expect(app.store.getState().outbox).toMatchObject([{ errorCode: 'internal_error' }])
})
