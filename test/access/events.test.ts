import { serverEventSchemas } from '@oriel/contract/events'
import { publishEvent } from '@oriel/server/lib/realtime/publish'
import { expect } from 'vitest'

import { startSignedInApp } from '../support/appRuntime'
import { test } from '../support/serverTest'
import { waitUntil } from '../support/waitUntil'
import { SIGNED_IN } from './expectations'
import { eventExpectations } from './loadExpectations'

/** Resolves once every socket has received all events that were committed before this call. */
async function flushEvents(server, sockets) {
  const code = crypto.randomUUID()
  await publishEvent(server.database, ['tower'], { type: 'barrier', code })
  for (const socket of Object.values(sockets).filter(({ isOpen }) => isOpen()))
    await socket.waitForEvent('barrier', (event) => event.code === code)
}

async function connectPersonas(server) {
  const clients = await server.signInAll(SIGNED_IN)
  const sockets = await Promise.all(clients.map((client) => client.connect()))
  return Object.fromEntries(SIGNED_IN.map((persona, index) => [persona, sockets[index]]))
}

/** Runs the app as `persona` with `queries` on screen. Returns a getter of their cached data. */
async function observeQueries(server, persona, queries) {
  if (queries.length === 0) return () => []
  const app = await startSignedInApp(server, persona)
  const getters = queries.map(([route, input]) => app.observeRoute(route, input))
  await waitUntil(
    () => getters.every((getData) => getData()) && app.cache.queryClient.isFetching() === 0
  )
  return () => getters.map((getData) => getData())
}

test('every event type has a recipient expectation', () => {
  const coveredTypes = new Set(eventExpectations.map(({ type }) => type))
  expect(Object.keys(serverEventSchemas).filter((type) => !coveredTypes.has(type))).toEqual([])
})

for (const { type, recipients, prepare } of eventExpectations) {
  test(`${type} reaches only ${recipients.join(', ')}, and leaves the cache equal to a fresh fetch`, async ({
    server
  }) => {
    const sockets = await connectPersonas(server)
    const { trigger, changedQueries = [] } = await prepare(server)
    const getCachedData = await observeQueries(server, recipients[0], changedQueries)
    const dataBefore = getCachedData()
    await flushEvents(server, sockets)
    for (const socket of Object.values(sockets)) socket.events.length = 0

    await trigger(sockets)

    for (const persona of recipients) {
      const { type: _type, ...fields } = await sockets[persona].waitForEvent(type)
      expect(serverEventSchemas[type].parse(fields)).toEqual(fields)
    }
    await flushEvents(server, sockets)
    expect(
      SIGNED_IN.filter((persona) => sockets[persona].getEvents(type).length > 0).sort()
    ).toEqual(recipients.toSorted())

    const client = await server.getClient(recipients[0])
    const freshData = await Promise.all(
      changedQueries.map(([route, input]) => client.call(route, input))
    )
    await expect.poll(getCachedData).toEqual(freshData)
    for (const [index, data] of freshData.entries()) expect(data).not.toEqual(dataBefore[index])
  })
}
