import {
  type ColumnMapping,
  IMPORT_FIELDS,
  type ImportField,
  type ImportKind
} from '@oriel/contract/imports/schemas'

import { COLUMN_TITLES } from '../texts'
import { type Cell, getCellText, isFilled, type SheetRow } from './cells'

/** The header must be among this many leading non-empty rows. */
export const HEADER_SEARCH_ROW_COUNT = 30

/** A single match can be a title or a value, such as "Admin". */
const MIN_CONCLUSIVE_MATCH_COUNT = 2

/** Accepted besides the templates' titles. An earlier synonym wins over a later one. */
const SYNONYMS: Record<ImportField, string> = {
  companyName:
    'company name, tenant, tenant name, occupier, organisation, organization, employer, firma, firmenname, mieter, mietername, arbeitgeber',
  unitNumber:
    'unit number, unit no, suite, suite number, office, einheit nr, einheitsnummer, mieteinheit, büro',
  level: 'floor, floor number, storey, ebene, stockwerk, stock, geschoss',
  areaM2: 'floor area, size, m², sqm, qm, mietfläche, größe',
  coveredVerandaM2: 'veranda covered, terrasse überdacht, überdachte veranda, veranda überdacht',
  openVerandaM2: 'veranda open, terrasse offen, offene veranda, veranda offen',
  leaseStart: 'lease start date, lease from, start date, start, from, vertragsbeginn, beginn, von',
  leaseEnd:
    'lease end date, lease expiry, lease to, end date, end, until, to, vertragsende, ende, bis',
  legalName: 'registered name, legal entity, rechtlicher name, eingetragener name',
  billingAddress: 'invoice address, address, rechnungsanschrift, anschrift, adresse',
  billingEmail: 'billing e-mail address, invoice e-mail, e-mail für rechnungen, rechnungsmail',
  vatId: 'vat number, vat no, ust-id, umsatzsteuer-id, uid',
  name: 'full name, display name, employee name, employee, person, vollständiger name, mitarbeiter',
  firstName: 'given name, forename',
  lastName: 'surname, family name, familienname',
  email: 'e-mail address, work e-mail, business e-mail, mail, e-mail-adresse, mailadresse',
  role: 'admin, is admin, administrator',
  locale: 'locale, preferred language'
}

/** Ignores case, spacing, punctuation, the spelling of umlauts, and a suffix such as "(m²)". */
function normalizeTitle(title: string): string {
  return title
    .normalize('NFKD')
    .toLowerCase()
    .replaceAll('ß', 'ss')
    .replace(/[^a-z0-9]/g, '')
    .replace(/([aou])e/g, '$1')
    .replace(/(?<=.)((in)?(m2|sqm|qm)|optional|required)$/, '')
}

function listAcceptedTitles(field: ImportField): string[] {
  return [...Object.values(COLUMN_TITLES[field]), ...SYNONYMS[field].split(',')].map(normalizeTitle)
}

/** A title that several columns share is left unmatched, for the user to choose. */
export function matchColumns(kind: ImportKind, headerCells: Cell[]): ColumnMapping {
  const titles = headerCells.map((cell) => normalizeTitle(getCellText(cell)))
  const mapping: ColumnMapping = {}
  for (const field of IMPORT_FIELDS[kind]) {
    const title = listAcceptedTitles(field).find((accepted) => titles.includes(accepted))
    if (title && titles.indexOf(title) === titles.lastIndexOf(title)) {
      mapping[field] = titles.indexOf(title)
    }
  }
  return mapping
}

export function countMatchedColumns(kind: ImportKind, cells: Cell[]): number {
  return Object.keys(matchColumns(kind, cells)).length
}

function hasDataCell({ cells }: SheetRow): boolean {
  return cells.some((cell) => /^(\S+@\S+|[\d.,/-]+)$/.test(getCellText(cell)))
}

function countFilledCells(row: SheetRow | undefined): number {
  return row?.cells.filter(isFilled).length ?? 0
}

/** Returns the row with the most known titles or, failing that, the widest row above the data. */
export function findHeaderRow(kind: ImportKind, rows: SheetRow[]): SheetRow | undefined {
  const candidates = rows
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .map((row) => ({ ...row, matchCount: countMatchedColumns(kind, row.cells) }))
  const [bestMatch] = candidates.toSorted((a, b) => b.matchCount - a.matchCount)
  if (bestMatch && bestMatch.matchCount >= MIN_CONCLUSIVE_MATCH_COUNT) return bestMatch

  const firstDataRow = candidates.find(hasDataCell)
  return candidates
    .filter((row) => row.rowNumber < (firstDataRow?.rowNumber ?? Infinity))
    .filter((row) => countFilledCells(row) > countFilledCells(firstDataRow) / 2)
    .sort((a, b) => countFilledCells(b) - countFilledCells(a) || b.matchCount - a.matchCount)[0]
}
