import { randomBytes } from 'node:crypto'

import { IMPORT_MAX_ROWS, IMPORT_MAX_UNPACKED_BYTES } from '@oriel/contract/imports/schemas'
import { buildWorkbook, describeProblems, UNITS_HEADER } from '@oriel/test/fixtures/imports'
import fc from 'fast-check'
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate'
import { expect, test } from 'vitest'

import { createTemplate } from '../templates'
import { CELL_PARSERS } from './cellParsers'
import { parseDate } from './dates'
import { matchColumns } from './headers'
import { parseRows } from './parseRows'
import { readTable } from './readTable'

async function parseFile(content, kind = 'companies') {
  const { columns, rows } = await readTable(kind, Buffer.from(content))
  const titles = columns.map(({ title }) => title)
  return parseRows({ kind, columns, mapping: matchColumns(kind, titles) }, rows)
}

function parseColumn(title: string, cells: string[]) {
  return parseFile([`Unit;${title}`, ...cells.map((cell, index) => `U${index};${cell}`)].join('\n'))
}

function getReadError(content) {
  return readTable('companies', Buffer.from(content)).catch((error) => error)
}

const UNIT = { companyName: 'Müller, Reis', unitNumber: '7A', level: 7, areaM2: 420.5 }

test.each([
  ['commas', 'Company,Unit,Level,Area\n"Müller, Reis",7A,7,420.5'],
  ['semicolons and a decimal comma', 'Company;Unit;Level;Area\r\nMüller, Reis;7A;7;420,5\r\n'],
  ['tabs', 'Company\tNote\tUnit\tLevel\tArea\n"Müller, Reis"\t\t7A\t7\t420.5 m²'],
  ['a byte-order mark', '\ufeff"Company";"Unit";"Level";"Area"\n"Müller, Reis";"7A";"7";"420,50"'],
  [
    'a title and empty rows',
    'Tenants, 2027\n\nCompany;Unit;Level;Area\n;;;\nMüller, Reis;7A;7;420,5'
  ],
  ['untidy titles', ' AREA (m2) ;unit_number;Floor;company  Name\n420,5;7A;7th;  Müller,  Reis '],
  ['German titles', 'Mieter;Einheit;Etage;Flaeche in qm\nMu\u0308ller, Reis;7A;7. OG;420,5 qm'],
  ['trailing delimiters', 'Company;Unit;Level;Area\nMüller, Reis;7A;7;420,5;'],
  ['a repeated header', 'Firma;Unit;Level;Area\nMüller, Reis;7A;7;420,5\nFirma;Unit;Level;Area']
])('a CSV file with %s gives the same values', async (_name, content) => {
  expect(await parseFile(content)).toMatchObject([{ values: UNIT, problems: [] }])
})

async function buildEditedWorkbook(editSheetXml) {
  const rows = [UNITS_HEADER.split(';'), [...Object.values(UNIT), 12345]]
  const entries = unzipSync(await buildWorkbook({ Units: rows }))
  const path = 'xl/worksheets/sheet1.xml'
  return Buffer.from(
    zipSync({ ...entries, [path]: strToU8(editSheetXml(strFromU8(entries[path]))) })
  )
}

test("a formula error in a workbook's optional column is refused", async () => {
  const workbook = await buildEditedWorkbook((xml) =>
    xml.replace(/(<c r="\w+")[^>]*><v>12345/, '$1 t="e"><v>#REF!')
  )
  expect((await parseFile(workbook))[0].problems).toMatchObject([
    { field: 'leaseStart', cellText: '#REF!' }
  ])
})

test('a workbook with too many rows is refused before its XML is parsed', async () => {
  const workbook = await buildEditedWorkbook(() => '<v>1</row>'.repeat(60_000))
  await expect(parseFile(workbook)).rejects.toMatchObject({ code: 'import_too_many_rows' })
})

test("a workbook's numbers and dates are read from the sheet with the matching columns", async () => {
  const workbook = await buildWorkbook({
    Notes: [['Exported from the rent roll']],
    Units: [
      ['Tenants'],
      [],
      UNITS_HEADER.split(';'),
      [...Object.values(UNIT), new Date('2027-02-01')]
    ]
  })
  expect(await parseFile(workbook)).toEqual([
    { id: 4, values: { ...UNIT, leaseStart: '2027-02-01' }, problems: [] }
  ])
})

test('a unit number that a spreadsheet has converted is refused', async () => {
  const rows = [
    ['Company', 'Unit'],
    ['A', 12.1],
    ['B', new Date('2027-10-12')],
    ['C', 1201]
  ]
  expect(describeProblems(await parseFile(await buildWorkbook({ Units: rows })))).toEqual([
    '2 unitNumber not_stored_as_text',
    '3 unitNumber not_stored_as_text'
  ])
})

test('row numbers count empty rows, and count a cell with line breaks once', async () => {
  const rows = await parseFile('Title\n\nCompany,Address\nA,"Line 1\nLine 2"\n\n,\nB,Street')
  expect(rows.map(({ id }) => id)).toEqual([4, 7])
})

test('a row that an unquoted delimiter has shifted is refused', async () => {
  const rows = await parseFile('Unit,Area,Legal name\n1A,420,5,\n1B,300,')
  expect(describeProblems(rows)).toEqual(['2 extra_cells'])
})

test('other numbers in the column settle what 3.000 means', async () => {
  const rows = await parseColumn('Area', ['1.234,56', '110,7', '3.000'])
  expect(rows.map(({ values }) => values.areaM2)).toEqual([1234.56, 110.7, 3000])
})

test.each([
  ['no other number has a separator', ['420', '3.000']],
  ['the other numbers disagree', ['110,7', '3.000', '110.7']]
])('3.000 is refused with its row number if %s', async (_name, cells) => {
  expect(describeProblems(await parseColumn('Area', cells))).toEqual(['3 areaM2 ambiguous_area'])
})

test('other dates in the file settle what 01/02/2027 means', async () => {
  const [dayFirst] = await parseColumn('Start', ['01/02/2027', '31/12/2027'])
  const [monthFirst] = await parseColumn('Start', ['01/02/2027', '12/31/2027'])
  expect(dayFirst.values.leaseStart).toBe('2027-02-01')
  expect(monthFirst.values.leaseStart).toBe('2027-01-02')
})

test('01/02/2027 is refused if no other date settles it', async () => {
  const rows = await parseColumn('Start', ['01/02/2027', '03/03/2027', '31.12.2027'])
  expect(describeProblems(rows)).toEqual(['2 leaseStart ambiguous_date'])
})

test.each([
  ['leaseStart', '2027-03-01T00:00:00Z', { value: '2027-03-01' }],
  ['leaseStart', '01-Mar-27', { value: '2027-03-01' }],
  ['leaseStart', 'March 1st, 2027', { value: '2027-03-01' }],
  ['leaseStart', '1.3.99 00:00', { value: '1999-03-01' }],
  ['leaseStart', '30.02.2027', { error: 'unreadable_date' }],
  ['leaseStart', '27-03-01', { error: 'unreadable_date' }],
  ['leaseStart', '2027-02-28T23:00:00Z', { error: 'unreadable_date' }],
  ['leaseStart', '46419', { error: 'date_as_number' }],
  ['leaseEnd', 'unbefristet', { value: null }],
  ['level', 'EG', { value: 0 }],
  ['level', 'Level 12', { value: 12 }],
  ['level', '1.5', { error: 'unreadable_level' }],
  ['level', '-1', { error: 'too_small:0' }],
  ['areaM2', '4500 sq ft', { error: 'unreadable_area' }],
  ['areaM2', '420,50 €', { error: 'unreadable_area' }],
  ['email', 'Ada Reis <Ada @ Example.com>', { value: 'ada@example.com' }],
  ['email', 'ada@example.com; ben@example.com', { error: 'invalid_email' }],
  ['name', '#REF!', { error: 'formula_error' }],
  ['name', 'M\ufffdller', { error: 'invalid_characters' }],
  ['name', 'Ada\u0001', { error: 'invalid_characters' }],
  ['role', 'staff', { error: 'unknown_role' }],
  ['locale', 'de-AT', { value: 'de' }]
])('%s "%s" parses to %o', (field, cell, expected) => {
  expect(CELL_PARSERS[field](cell, { decimalSeparator: null, dateOrder: null })).toEqual(expected)
})

test('every date that Intl formats in English or German parses back', () => {
  const dates = fc.date({
    min: new Date('1990-01-01'),
    max: new Date('2060-01-01'),
    noInvalidDate: true
  })
  const locales = fc.constantFrom('en-GB', 'en-US', 'de-DE')
  const styles = fc.constantFrom('short', 'medium', 'long', 'full')
  fc.assert(
    fc.property(dates, locales, styles, (date, locale, dateStyle) => {
      const text = date.toLocaleDateString(locale, { dateStyle, timeZone: 'UTC' })
      const dateOrder = locale === 'en-US' ? 'month_first' : 'day_first'
      expect(parseDate(text, dateOrder)).toEqual({ value: date.toISOString().slice(0, 10) })
    })
  )
})

test('a title that two columns share is not matched', () => {
  expect(matchColumns('people', ['Name', 'E-mail', 'Email'])).toEqual({ name: 0 })
})

test('every column of every template is matched', async () => {
  for (const kind of ['companies', 'people']) {
    for (const locale of ['en', 'de']) {
      const { content } = await createTemplate(kind, locale)
      const { columns } = await readTable(kind, Buffer.from(`${content}Juniper`))
      const titles = columns.map(({ title }) => title)
      expect(Object.values(matchColumns(kind, titles))).toEqual([...titles.keys()])
    }
  }
})

test.each([
  ['import_no_rows', ''],
  ['import_no_rows', UNITS_HEADER],
  ['import_header_missing', 'Juniper;7A;7;420\nWren;8A;8;300'],
  ['import_not_text', Buffer.from('Company\nMüller', 'latin1')],
  ['import_not_text', Buffer.from('Company\nJuniper', 'utf16le')],
  ['import_too_many_columns', `Company,Unit${',x'.repeat(200)}\nJuniper`],
  ['import_workbook_unreadable', zipSync({ 'content.xml': Buffer.from('<document/>') })]
])('an unreadable file is refused with %s', async (code, content) => {
  expect(await getReadError(content)).toMatchObject({ code })
})

test('an unclosed quotation mark is refused with its row number', async () => {
  expect(await getReadError('Company,Unit\n\nA,1A\n"B,2A\nC,3A')).toMatchObject({
    code: 'import_misplaced_quote',
    details: { rowNumber: 4 }
  })
})

test('a workbook with two equally matching sheets is refused with their names', async () => {
  const rows = [UNITS_HEADER.split(';'), Object.values(UNIT)]
  expect(await getReadError(await buildWorkbook({ North: rows, South: rows }))).toMatchObject({
    code: 'import_sheet_ambiguous',
    details: { firstSheet: 'North', secondSheet: 'South' }
  })
})

test('the row limit is exact', async () => {
  const content = `Company,Unit\n${'A,1\n'.repeat(IMPORT_MAX_ROWS)}`
  expect((await readTable('companies', Buffer.from(content))).rows).toHaveLength(IMPORT_MAX_ROWS)
  expect((await getReadError(`${content}A,1`)).code).toBe('import_too_many_rows')
})

test('a workbook that declares more than the unpacked limit is refused', async () => {
  const archive = Buffer.from(zipSync({ 'xl/workbook.xml': randomBytes(200_000) }))
  const uncompressedSizeOffset = archive.indexOf('PK\x01\x02') + 24
  archive.writeUInt32LE(IMPORT_MAX_UNPACKED_BYTES + 1, uncompressedSizeOffset)
  expect((await getReadError(archive)).code).toBe('import_workbook_too_large')
})
