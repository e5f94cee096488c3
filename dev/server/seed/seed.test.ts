import { officeRoutes } from '@oriel/contract/office/routes'
import { UNIT_STATUSES } from '@oriel/contract/office/schemas'
import { startTestServer } from '@oriel/test/support/testServer'
import { expect, onTestFinished, test } from 'vitest'

test.each([
  '2027-01-08T23:55:00+01:00',
  '2027-01-09T00:05:00+01:00',
  '2027-01-31T12:00:00+01:00',
  '2027-03-28T03:10:00+02:00',
  '2028-01-01T06:00:00+01:00'
])('the demo tower is seeded at %s with units in every status', async (now) => {
  const server = await startTestServer({ now, hasDemoActivity: true })
  onTestFinished(server.stop)
  const units = await (await server.getClient('management')).listItems(officeRoutes.listUnits)
  expect(new Set(units.map(({ status }) => status))).toEqual(new Set(UNIT_STATUSES))
})
