import { authRoutes } from '@oriel/contract/auth/routes'
import { invoiceRoutes } from '@oriel/contract/invoices/routes'
import {
  createCharge,
  getInvoice,
  issueDrafts,
  issueInvoice,
  runBilling
} from '@oriel/test/fixtures/invoices'
import { createApprovedMembership } from '@oriel/test/fixtures/memberships'
import { test } from '@oriel/test/support/serverTest'
import { expect } from 'vitest'

test("a membership approved after its month's run is billed once, by the next run", async ({
  server
}) => {
  await issueInvoice(server)
  await createApprovedMembership(server)
  const [draft] = await runBilling(server, '2027-07')
  await issueDrafts(server, [draft])
  expect((await getInvoice(server, draft)).lines).toMatchObject([
    { startDate: '2027-06-15', endDate: '2027-06-30', grossCents: 2613 },
    { startDate: '2027-07-01', endDate: '2027-07-31', grossCents: 4900 }
  ])
  for (const month of ['2027-06', '2027-07']) expect(await runBilling(server, month)).toEqual([])
})

test('memberships cost exactly their plan prices, with VAT taken out once', async ({ server }) => {
  server.clock.setTime('2027-07-01T07:00:00Z')
  for (const login of ['member', 'colleague']) await createApprovedMembership(server, { login })
  const [draft] = await runBilling(server, '2027-07')
  expect(await getInvoice(server, draft)).toMatchObject({
    amountCents: 9800,
    lines: [{ netCents: 4118 }, { netCents: 4117 }]
  })
})

test('a draft that a membership has outdated is refreshed instead of issued', async ({
  server,
  management
}) => {
  await createCharge(server)
  const drafts = await runBilling(server)
  await createApprovedMembership(server)
  await expect(issueDrafts(server, drafts)).rejects.toThrow('drafts_outdated')
  expect(await management.listItems(invoiceRoutes.listDrafts)).toMatchObject([
    { id: drafts[0].id, amountCents: 121_613 }
  ])
})

test("a membership line is in the invoice's language", async ({ server, admin }) => {
  await admin.call(authRoutes.updateCurrentUser, { body: { locale: 'de' } })
  const { userName } = await createApprovedMembership(server)
  const [draft] = await runBilling(server)
  expect((await getInvoice(server, draft)).lines).toMatchObject([
    { description: `Mitgliedschaft „Gym“, ${userName}` }
  ])
})
