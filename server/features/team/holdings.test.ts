import { managementRoutes } from '@oriel/contract/management/routes'
import { teamRoutes } from '@oriel/contract/team/routes'
import { createHoldings } from '@oriel/test/fixtures/team'
import { test } from '@oriel/test/support/serverTest'
import { expect } from 'vitest'

const NO_HOLDINGS = { bookings: 0, visits: 0, requests: 0, memberships: 0 }
const ONE_OF_EACH = { bookings: 1, visits: 1, requests: 1, memberships: 1 }

const getHoldings = (viewer, { user }) => viewer.call(teamRoutes.getHoldings, { params: user })

test('a successor takes over everything but the membership', async ({
  server,
  admin,
  member,
  colleague,
  management
}) => {
  await createHoldings(server)
  expect(await getHoldings(admin, member)).toEqual(ONE_OF_EACH)

  const body = { successorId: colleague.user.id }
  await admin.call(teamRoutes.deactivateUser, { params: member.user, body })
  expect(await getHoldings(admin, colleague)).toEqual({ ...ONE_OF_EACH, memberships: 0 })
  expect(await getHoldings(management, member)).toEqual(NO_HOLDINGS)
})

test('without a successor everything is cancelled', async ({
  server,
  admin,
  member,
  management
}) => {
  await createHoldings(server)
  await admin.call(teamRoutes.deactivateUser, { params: member.user })
  expect(await getHoldings(management, member)).toEqual(NO_HOLDINGS)
})

test("a move-out cancels what the company's people hold", async ({
  server,
  member,
  management
}) => {
  await createHoldings(server)
  await management.call(managementRoutes.moveOutCompany, { params: { id: member.user.companyId } })
  expect(await getHoldings(management, member)).toEqual(NO_HOLDINGS)
})
