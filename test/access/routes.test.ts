import { routeTable } from '@oriel/contract/routeTable'
import { expect } from 'vitest'

import { test } from '../support/serverTest'
import { EVERYONE } from './expectations'
import { routeExpectations } from './loadExpectations'

const getRouteName = ({ method, path }) => `${method} ${path}`

function getExpectedOutcome({ allowed, notFound = [], markerVisibleTo = [] }, persona) {
  let status: string | number = persona === 'signedOut' ? 401 : 403
  if (allowed.includes(persona)) status = 'success'
  if (notFound.includes(persona)) status = 404
  return { persona, status, seesMarker: markerVisibleTo.includes(persona) }
}

async function getOutcome(server, route, { marker, ...input }, persona) {
  const client = persona === 'signedOut' ? server.signedOut : await server.getClient(persona)
  const { status, body } = await client.request(route, input)
  const text = Buffer.isBuffer(body) ? body.toString() : JSON.stringify(body)
  return {
    persona,
    status: status < 400 ? 'success' : status,
    seesMarker: Boolean(marker) && text.includes(marker)
  }
}

async function listOutcomes(server, { route, createInput = () => ({}) }) {
  const dependsOnPersona = createInput.length > 1
  const outcomes = []
  let input
  for (const persona of EVERYONE) {
    input ??= (await createInput(server, persona)) ?? {}
    const outcome = await getOutcome(server, route, input, persona)
    outcomes.push(outcome)
    const hasWritten = outcome.status === 'success' && route.method !== 'GET'
    if (hasWritten || dependsOnPersona) input = undefined
  }
  return outcomes
}

test('every route has an access expectation', () => {
  const uncoveredRoutes = routeTable.filter(
    (route) => !routeExpectations.some((expectation) => expectation.route === route)
  )
  expect(uncoveredRoutes.map(getRouteName)).toEqual([])
})

test('the OpenAPI document lists exactly the routes of the route table', async ({ server }) => {
  const { paths } = await server.signedOut.call({ method: 'GET', path: '/openapi.json' })
  const documentedRoutes = Object.entries(paths).flatMap(([path, operations]) =>
    Object.keys(operations).map(
      (method) => `${method.toUpperCase()} ${path.replace(/\{(\w+)\}/g, ':$1')}`
    )
  )
  expect(documentedRoutes.sort()).toEqual(routeTable.map(getRouteName).sort())
})

for (const expectation of routeExpectations) {
  test(`${getRouteName(expectation.route)} answers each persona as stated`, async ({ server }) => {
    await server.signInAll(EVERYONE.filter((persona) => persona !== 'signedOut'))
    expect(await listOutcomes(server, expectation)).toEqual(
      EVERYONE.map((persona) => getExpectedOutcome(expectation, persona))
    )
  })
}
