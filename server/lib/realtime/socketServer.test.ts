import { SOCKET_CLOSE_CODES } from '@oriel/contract/socket'
import { towerRoutes } from '@oriel/contract/tower/routes'
import { setUnitStatus } from '@oriel/test/fixtures/office'
import { test } from '@oriel/test/support/serverTest'
import { waitUntil } from '@oriel/test/support/waitUntil'
import { sql } from 'drizzle-orm'
import { expect } from 'vitest'

import { MAX_FRAMES_PER_WINDOW } from './Connection'

const MESSAGE_TOO_BIG = 1009

test('a malformed frame gets an error and leaves the socket open', async ({ member }) => {
  const socket = await member.connect()
  const frames = ['{', 'null', '7', '{"type":"constructor"}', '['.repeat(30_000)]
  for (const frame of frames) socket.webSocket.send(frame)
  socket.send({ type: 'ping' })
  await socket.waitForEvent('pong')
  expect(socket.getEvents('error')).toHaveLength(frames.length)
})

test('a frame over 64 KiB closes the socket', async ({ member }) => {
  const socket = await member.connect()
  socket.webSocket.send('x'.repeat(65_537))
  expect(await socket.closeCode).toBe(MESSAGE_TOO_BIG)
})

test('a client that floods is disconnected', async ({ member }) => {
  const socket = await member.connect()
  for (let count = 0; count <= 2 * MAX_FRAMES_PER_WINDOW; count++) socket.send({ type: 'ping' })
  expect(await socket.closeCode).toBe(SOCKET_CLOSE_CODES.rateLimited)
})

test('a client that stops reading is disconnected', async ({ server, member }) => {
  const { hub } = server.context
  const socket = await member.connect()
  socket.webSocket.pause()
  for (let count = 0; count < 40; count++)
    hub.deliver(['tower'], { type: 'error', code: 'x'.repeat(1_000_000) })
  await expect.poll(() => hub.hasConnections('tower')).toBe(false)
  socket.webSocket.terminate()
})

test('losing the LISTEN connection closes sockets, and events resume after it reconnects', async ({
  server,
  member
}) => {
  const socket = await member.connect()
  await server.database.execute(
    sql`select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and pid <> pg_backend_pid()`
  )
  expect(await socket.closeCode).toBe(SOCKET_CLOSE_CODES.tryAgainLater)

  await waitUntil(async () => (await member.request(towerRoutes.getHealth)).status === 200)
  const nextSocket = await member.connect()
  await setUnitStatus(server, { status: 'fit_out' })
  expect(await nextSocket.waitForEvent('unit.status')).toMatchObject({ status: 'fit_out' })
})
