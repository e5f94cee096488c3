import { managementRoutes as routes } from '@oriel/contract/management/routes'
import { teamRoutes } from '@oriel/contract/team/routes'
import { FIRST_MANAGER, startEmptyTower } from '@oriel/test/fixtures/management'
import { createRoom } from '@oriel/test/fixtures/rooms'
import { test as serverTest } from '@oriel/test/support/serverTest'
import { eq } from 'drizzle-orm'
import { expect } from 'vitest'

import { amenities } from '../../db/schema/amenities'
import { createFirstManager } from './createFirstManager'

const test = serverTest.extend({
  server: async ({ task: _task }, provide) => {
    const server = await startEmptyTower()
    await provide(server)
    await server.stop()
  }
})

test('the first manager signs in with the address in lower case', async ({ server }) => {
  const { database, clock } = server
  const input = { name: 'Ben Ott', email: 'Ben@Example.com' }
  const manager = await createFirstManager({ database, clock }, input)
  expect((await server.signIn('ben@example.com')).user).toMatchObject({
    id: manager.id,
    staffDesk: 'management'
  })
})

test('of two first managers created at once, one is refused', async ({ server }) => {
  const results = await Promise.allSettled(
    ['ben@example.com', 'ada@example.com'].map((email) =>
      createFirstManager(server, { name: 'Manager', email })
    )
  )
  expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected'])
})

serverTest('repeating the command returns the manager', async ({ server, management }) => {
  expect(await createFirstManager(server, FIRST_MANAGER)).toMatchObject({ id: management.user.id })
})

serverTest('an invalid first manager is refused by field name', async ({ server }) => {
  await expect(createFirstManager(server, { name: ' ', email: 'ben' })).rejects.toThrow(
    'Missing or invalid: name, email.'
  )
})

test('each setup step completes with its first row', async ({ server }) => {
  await createFirstManager(server, FIRST_MANAGER)
  const manager = await server.getClient('management')
  const send = (route, body) => () => manager.call(route, { body })
  const companyId = crypto.randomUUID()
  const staffRole = { role: 'staff', staffDesk: 'reception' }
  const actionsByStep = {
    tower: send(routes.updateTowerSettings, { name: 'Zenith', address: 'Quay 1' }),
    billing: send(routes.updateTowerSettings, {
      legalName: 'Z',
      legalAddress: 'Cais 1',
      vatId: 'PT123456789',
      iban: 'GB82WEST12345698765432'
    }),
    companies: send(routes.createCompany, { id: companyId, name: 'Juniper' }),
    units: send(routes.createUnit, { unitNumber: '1A', level: 1, areaM2: 90 }),
    people: send(teamRoutes.createUser, { name: 'Ada', email: 'ada@example.com', companyId }),
    staff: send(teamRoutes.createUser, { name: 'Bo', email: 'bo@example.com', ...staffRole }),
    rooms: () => createRoom(server, { level: 1 })
  }
  const expectedSteps = []
  for (const [step, completeStep] of Object.entries(actionsByStep)) {
    await completeStep()
    expectedSteps.push(step)
    const progress = await manager.call(routes.getSetupProgress)
    expect(Object.keys(progress).filter((name) => progress[name])).toEqual(expectedSteps)
  }
})

serverTest('the billing step is incomplete without a VAT ID', async ({ management }) => {
  await management.call(routes.updateTowerSettings, { body: { vatId: '' } })
  expect(await management.call(routes.getSetupProgress)).toMatchObject({ billing: false })
})

serverTest('a plan is needed once a gym is offered', async ({ server, management }) => {
  for (const [kind, plans] of [
    ['rooftop_garden', true],
    ['gym', false]
  ]) {
    await server.database.update(amenities).set({ isOffered: true }).where(eq(amenities.kind, kind))
    expect(await management.call(routes.getSetupProgress)).toMatchObject({ amenities: true, plans })
  }
})

test('a tower without rooms or amenities can skip those steps', async ({ server }) => {
  await createFirstManager(server, FIRST_MANAGER)
  const manager = await server.getClient('management')
  for (const step of ['rooms', 'amenities'])
    await manager.call(routes.skipSetupStep, { params: { step } })
  expect(await manager.call(routes.getSetupProgress)).toMatchObject({
    staff: false,
    rooms: true,
    amenities: true,
    plans: true
  })
})
