import { authRoutes } from '@oriel/contract/auth/routes'
import { invoiceRoutes } from '@oriel/contract/invoices/routes'
import { managementRoutes as routes } from '@oriel/contract/management/routes'
import { createCharge, extractPdfPages, issueInvoice } from '@oriel/test/fixtures/invoices'
import { getUnit } from '@oriel/test/fixtures/office'
import { test } from '@oriel/test/support/serverTest'
import { waitUntil } from '@oriel/test/support/waitUntil'
import { expect } from 'vitest'

import { charges } from '../../db/schema/invoices'

test("a move-out ends the charges at the lease's end", async ({ server, management }) => {
  const { companyId, leaseEnd } = await getUnit(server)
  await createCharge(server)
  await management.call(routes.moveOutCompany, { params: { id: companyId } })
  expect(await server.database.select().from(charges)).toMatchObject([{ endDate: leaseEnd }])
})

test('a repeated move-out keeps the first end date', async ({ server, management }) => {
  const params = { id: (await createCharge(server)).companyId }
  await management.call(routes.moveOutCompany, { params, body: { endDate: '2027-08-31' } })
  await management.call(routes.moveOutCompany, { params, body: { endDate: '2027-06-30' } })
  expect(await server.database.select().from(charges)).toMatchObject([{ endDate: '2027-08-31' }])
})

test('a move-out mails the open invoices to the billing address', async ({
  server,
  management
}) => {
  const invoice = await issueInvoice(server)
  const params = { id: invoice.companyId }
  const findMail = (email) => server.standIns.mail.messages.find(({ to }) => to === email)
  await waitUntil(() => findMail('billing@halden.example'))
  const billingEmail = 'accounts@halden.example'
  await management.call(routes.updateCompany, { params, body: { billingEmail } })

  await management.call(routes.moveOutCompany, { params })
  expect((await waitUntil(() => findMail(billingEmail))).subject).toContain(invoice.number)
})

test("an invoice after a move-out keeps the company's language", async ({
  server,
  admin,
  management
}) => {
  await admin.call(authRoutes.updateCurrentUser, { body: { locale: 'de' } })
  await management.call(routes.moveOutCompany, { params: { id: admin.user.companyId } })
  const params = await issueInvoice(server, { companyId: admin.user.companyId })
  const [page] = await extractPdfPages(
    await management.call(invoiceRoutes.getInvoicePdf, { params })
  )
  expect(page).toContain('Gesamtbetrag')
})
