import { auditRoutes } from '@oriel/contract/audit/routes'
import { CHARGE_KINDS } from '@oriel/contract/invoices/charges'
import { BILLING_METHODS, MEMBERSHIP_STATUSES } from '@oriel/contract/memberships/schemas'
import { PARKING_KINDS, UNIT_STATUSES } from '@oriel/contract/office/schemas'
import { PAYMENT_STATUSES } from '@oriel/contract/payments/schemas'
import { REQUEST_STATUSES } from '@oriel/contract/requests/schemas'
import { DESKS, USER_ROLES } from '@oriel/contract/roles'
import { ROOM_EQUIPMENT } from '@oriel/contract/rooms/schemas'
import { VISIT_STATUSES } from '@oriel/contract/visits/schemas'
import { expect, onTestFinished, test } from 'vitest'

import { startTestServer } from '../../../test/support/testServer'
import { de } from '../../locales/de'
import { Formatter } from '../Formatter'
import { i18n } from '../i18n'
import { AuditFormatter, ENUM_KEYS } from './AuditFormatter'

const OFFICE_HOURS = { opensAt: '08:00', closesAt: '18:00', weekdays: [1, 2, 3, 4, 5] }

i18n.addResourceBundle('de', 'translation', de)

function createAuditFormatter(locale = 'en') {
  const t = i18n.getFixedT(locale)
  return new AuditFormatter(t, new Formatter(t, locale, 'Europe/Berlin', '2027-06-15'))
}

test.for([
  ['unit', 'status', 'fit_out', 'Status: Fit-out'],
  ['request', 'status', 'in_progress', 'Status: In progress'],
  ['payment', 'status', 'captured', 'Status: Received'],
  ['parking', 'kind', 'on_street', 'Kind: On-street permit'],
  ['charge', 'netCents', 123_450, 'Net amount: €1,234.50'],
  ['charge', 'vatBasisPoints', 1900, 'VAT: 19%'],
  ['unit', 'areaM2', 420.5, 'Area: 420.5\u00a0m²'],
  ['unit', 'verandas', ['covered 24 m²'], 'Verandas: Covered 24\u00a0m²'],
  ['unit', 'leaseEnd', '2031-03-31', 'Lease end: 31 Mar 2031'],
  ['notice', 'resolvedAt', '2027-06-14T22:30:00.000Z', 'Resolved: 15 Jun 2027, 00:30'],
  ['room', 'equipment', ['screen', 'hearing_loop'], 'Equipment: Screen, Hearing loop'],
  ['room', 'active', false, 'Can be booked: No'],
  ['room', 'hours', OFFICE_HOURS, 'Opening hours: Mon–Fri, 08:00–18:00'],
  [
    'tower',
    'deskHours',
    { reception: OFFICE_HOURS },
    'Desk hours: Reception: Mon–Fri, 08:00–18:00'
  ],
  ['access_rule', 'rooftop', { isGranted: false }, 'Rooftop garden: No access'],
  [
    'access_rule',
    'floor',
    { isGranted: true, opensAt: '00:00', closesAt: '00:00' },
    'Own floor: All day'
  ],
  ['tower', 'bankCode', '123', 'Bank code: 123']
])('%s.%s is formatted for the reader', ([entity, field, value, expected]) => {
  const changes = { [field]: { from: null, to: value } }
  const [{ name, to }] = createAuditFormatter().formatChanges({ entity, changes })
  expect(`${name}: ${to}`).toBe(expected)
})

test.for([
  ['unit', '12A', 'Einheit 12A'],
  ['amenity', 'Steam bath', 'Dampfbad'],
  ['visit', 'Kestrel, 2027-06-15 14:00', 'Kestrel, 15. Juni 2027, 14:00']
])('a %s label is translated', ([entity, label, expected]) => {
  expect(createAuditFormatter('de').formatTitle({ entity, label })).toBe(expected)
})

test('every value of an audited enum has a translation', () => {
  const valuesByField = {
    'charge.kind': CHARGE_KINDS,
    'membership.status': MEMBERSHIP_STATUSES,
    'parking.kind': PARKING_KINDS,
    'payment.status': PAYMENT_STATUSES,
    'request.status': REQUEST_STATUSES,
    'unit.status': UNIT_STATUSES,
    'visit.status': VISIT_STATUSES,
    billing: BILLING_METHODS,
    equipment: ROOM_EQUIPMENT,
    role: USER_ROLES,
    staffDesk: DESKS
  }
  const keys = Object.entries(valuesByField).flatMap(([field, values]) =>
    values.map((value) => `${ENUM_KEYS[field]}.${value}`)
  )
  expect(keys.filter((key) => !i18n.exists(key))).toEqual([])
})

test('a displayed title is searched by its stored label', () => {
  const auditFormatter = createAuditFormatter()
  expect(auditFormatter.toLabelSearch('unit 12A')).toBe('12A')
  expect(auditFormatter.toLabelSearch('United Steel')).toBe('United Steel')
})

test("every field in the demo tower's log has a translation", async () => {
  const server = await startTestServer({ hasDemoActivity: true })
  onTestFinished(() => server.stop())
  const management = await server.getClient('management')
  const entries = await management.listItems(auditRoutes.listAuditEntries, {
    query: { limit: 200 }
  })
  const fields = entries.flatMap(({ changes }) => Object.keys(changes))
  expect(fields).toContain('statusNote')
  const isTranslated = (field) => i18n.exists([`audit.fields.${field}`, `office.zones.${field}`])
  expect(fields.filter((field) => !isTranslated(field))).toEqual([])
})
