import { exportRoutes } from '@oriel/contract/exports/routes'
import { importRoutes } from '@oriel/contract/imports/routes'
import { managementRoutes } from '@oriel/contract/management/routes'
import { officeRoutes } from '@oriel/contract/office/routes'
import {
  applyDraft,
  buildTowerLines,
  describeProblems,
  importFile,
  previewRows,
  UNITS_HEADER,
  uploadFile
} from '@oriel/test/fixtures/imports'
import { createCompany, createUnit } from '@oriel/test/fixtures/management'
import { setUnitStatus } from '@oriel/test/fixtures/office'
import { test } from '@oriel/test/support/serverTest'
import { expect } from 'vitest'

async function findUnit(client, unitNumber: string) {
  const units = await client.listItems(officeRoutes.listUnits)
  return units.find((unit) => unit.unitNumber === unitNumber)
}

function importUnits(management, ...lines: string[]) {
  return importFile(management, 'companies', [UNITS_HEADER, ...lines])
}

test('rows with one name create one company, with its units and default access', async ({
  management
}) => {
  await importFile(management, 'companies', [
    'Company;Unit;Level;Area;Billing e-mail',
    'Juniper;2A;2;100;',
    'JUNIPER;2B;2;200;Pay@Juniper.example'
  ])
  const params = { id: (await findUnit(management, '2A')).companyId }
  expect(await management.call(managementRoutes.getCompany, { params })).toMatchObject({
    name: 'Juniper',
    billingEmail: 'pay@juniper.example',
    unitNumbers: ['2A', '2B'],
    accessRules: [{ zone: 'floor', isGranted: true }]
  })
})

test('a unit above the top floor raises the floor count', async ({ management }) => {
  const { preview } = await importFile(management, 'companies', buildTowerLines())
  expect(preview.effects).toEqual({ newCompanyCount: 60, newUnitCount: 60, newFloorCount: 40 })
  expect((await management.call(managementRoutes.getTowerSettings)).floorCount).toBe(40)
})

test('a file that has been imported previews as unchanged', async ({ management }) => {
  await importFile(management, 'companies', buildTowerLines())
  const { preview } = await uploadFile(management, 'companies', buildTowerLines())
  expect(preview.counts).toEqual({ added: 0, changed: 0, unchanged: 60, refused: 0 })
})

test('an empty cell keeps the stored value', async ({ management }) => {
  const before = await findUnit(management, '12A')
  await importUnits(management, ';12a;;431,5;;')
  expect(await findUnit(management, '12A')).toEqual({ ...before, areaM2: 431.5 })
})

test("a file without units updates a company's details", async ({ management, member }) => {
  await importFile(management, 'companies', ['Company,VAT ID', 'halden partners,DE999'])
  const params = { id: member.user.companyId }
  const company = await management.call(managementRoutes.getCompany, { params })
  expect(company).toMatchObject({ name: 'Halden Partners', vatId: 'DE999' })
})

test("a changed unit reaches its tenant's sockets", async ({ management, member }) => {
  const socket = await member.connect()
  await importUnits(management, ';12A;;431,5;;')
  await expect.poll(() => socket.getEvents('office.updated')).toHaveLength(1)
})

test('a new tenant inherits neither the lease dates nor the status note', async ({
  server,
  management
}) => {
  await setUnitStatus(server, { status: 'vacating', note: 'Halden leaves on Friday' })
  await importUnits(management, 'Kestrel;12A;;;2027-07-01;')
  expect(await findUnit(management, '12A')).toMatchObject({
    companyName: 'Kestrel',
    leaseStart: '2027-07-01',
    leaseEnd: null,
    status: 'active',
    statusNote: ''
  })
})

test('"Vacant" frees a unit instead of naming a company', async ({ management }) => {
  await importUnits(management, 'Vacant;12A;;;;')
  expect(await findUnit(management, '12A')).toMatchObject({ companyId: null, leaseStart: null })
})

test('each refused row names its cause', async ({ server, management }) => {
  const company = await createCompany(server, { name: 'Larkspur' })
  await management.call(managementRoutes.moveOutCompany, { params: company })
  const unit = await createUnit(server, { unitNumber: '1Z' })
  await management.call(managementRoutes.archiveUnit, { params: unit })
  const rows = await previewRows(management, 'companies', [
    `${UNITS_HEADER};VAT ID`,
    'Juniper;2A;2;100;;;DE1',
    'Juniper;2B;2;100;;;DE2',
    'Wren;2a;2;100;;;',
    'Wren;2C;;100;;;',
    'Wren;2D;2;100;2027-02-01;2027-01-01;',
    ';2E;2;100;2027-02-01;;',
    'Larkspur;2F;2;100;;;',
    'Wren;1Z;1;100;;;',
    'Exported on Monday'
  ])
  expect(describeProblems(rows)).toEqual([
    '3 vatId conflicting_value',
    '4 unitNumber duplicate_row',
    '5 level empty_cell',
    '6 leaseEnd lease_ends_before_start',
    '7 companyName empty_cell',
    '8 companyName former_company',
    '9 unitNumber archived_unit',
    '10 unitNumber empty_cell'
  ])
})

test('chosen formats settle ambiguous numbers and dates', async ({ management }) => {
  const lines = [UNITS_HEADER, 'Juniper;2A;2;3.000;01/02/2027;']
  const draft = await uploadFile(management, 'companies', lines)
  const body = { decimalSeparator: ',', dateOrder: 'month_first' }
  await management.call(importRoutes.updateImport, { params: draft, body })
  await applyDraft(management, draft)
  expect(await findUnit(management, '2A')).toMatchObject({ areaM2: 3000, leaseStart: '2027-01-02' })
})

test('only the veranda type whose total changes is replaced', async ({ server, management }) => {
  const verandas = [
    { type: 'covered', areaM2: 10 },
    { type: 'covered', areaM2: 20.5 },
    { type: 'open', areaM2: 8 }
  ]
  await createUnit(server, { unitNumber: '2A', verandas })
  const lines = ['Company;Unit;Covered veranda (m²);Open veranda (m²)', ';2A;30,5;12']
  await importFile(management, 'companies', lines)
  const unit = await findUnit(management, '2A')
  expect(unit.verandas.map(({ type, areaM2 }) => `${type} ${areaM2}`).sort()).toEqual([
    'covered 10',
    'covered 20.5',
    'open 12'
  ])
})

test('a row that gives a stored unit to a new company previews as a change', async ({
  management
}) => {
  expect(
    await previewRows(management, 'companies', [UNITS_HEADER, 'Halden Partnrs;12A;;;;'])
  ).toMatchObject([
    {
      outcome: 'changed',
      changes: { companyName: { from: 'Halden Partners', to: 'Halden Partnrs' } }
    }
  ])
})

test('the units export previews as unchanged', async ({ server, management }) => {
  await createUnit(server, { unitNumber: '+1' })
  const content = await management.call(exportRoutes.exportRecords, { params: { kind: 'units' } })
  const { preview, rowCount } = await uploadFile(management, 'companies', content)
  expect(preview.counts.unchanged).toBe(rowCount)
})
