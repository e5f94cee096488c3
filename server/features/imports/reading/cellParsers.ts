import { parseDecimal } from '@oriel/contract/decimals'
import { emailSchema } from '@oriel/contract/fields'
import type { ImportField, ReadOptions, RowValues } from '@oriel/contract/imports/schemas'
import { companyFieldsSchema, unitFieldsSchema } from '@oriel/contract/management/schemas'
import { userIdentitySchema } from '@oriel/contract/team/schemas'
import { getFieldErrorCode } from '@oriel/contract/validation'
import { z } from 'zod'

import { type Cell, getCellText, type ParseResult } from './cells'
import { parseDate } from './dates'

export type Formats = Omit<ReadOptions, 'mapping'>

type CellParser<Value> = (cell: Cell, formats: Formats) => ParseResult<Value>

// The replacement character, or a control character other than white space.
const DAMAGED_TEXT = /\ufffd|(?!\s)\p{Control}/u
const FORMULA_ERROR = /^#(N\/A|NV|NAME\?|(REF|BEZUG|VALUE|WERT|NUM|ZAHL|NULL|DIV\/0)!|#+)$/
const AREA_UNIT = / ?(m²|m\^?2|qm|sq\.? ?m)\.?$/i
const VACANT = /^\(?(vacant|leerstand|leer|unvermietet)\)?$/i
const OPEN_ENDED = /^(open([ -]ended)?|indefinite|unbefristet|offen)$/i
const GROUND_LEVEL = /^(g|gf|ground( floor)?|eg|erdgeschoss)$/i
const LEVEL_WORD = /level|floor|etage|ebene|stock(werk)?|obergeschoss|og/i
const LEVEL_NUMBER = /^l?([+-]?\d+)([.,]00?|\.|st|nd|rd|th)?$/i

const ROLE_PATTERNS = [
  ['admin', /^((tenant )?admin(istrator(in)?)?|yes|y|ja|j|true|wahr|x|1)$/i],
  [
    'member',
    /^((tenant )?member|user|employee|mitglied|mitarbeiter(in)?|no|n|nein|false|falsch|0)$/i
  ]
] as const

const LOCALE_PATTERNS = [
  ['en', /^(en([-_][a-z]{2})?|english|englisch)$/i],
  ['de', /^(de([-_][a-z]{2})?|german|deutsch)$/i]
] as const

const verandaAreaSchema = z.literal(0).or(unitFieldsSchema.shape.verandas.element.shape.areaM2)

export function validateValue<Value>(schema: z.ZodType<Value>, input: unknown): ParseResult<Value> {
  const result = schema.safeParse(input, { error: getFieldErrorCode })
  if (result.success) return { value: result.data }
  return { error: result.error.issues[0]?.message ?? 'invalid' }
}

function parseText(schema: z.ZodType<string>, cell: Cell): ParseResult<string> {
  // A spreadsheet turns the unit 12.10 into the number 12.1 or into a date, and drops the text.
  if (typeof cell !== 'string' && !Number.isSafeInteger(cell))
    return { error: 'not_stored_as_text' }
  const text = String(cell)
  if (DAMAGED_TEXT.test(text)) return { error: 'invalid_characters' }
  return FORMULA_ERROR.test(text) ? { error: 'formula_error' } : validateValue(schema, text)
}

function parseLine(schema: z.ZodType<string>, cell: Cell): ParseResult<string> {
  return parseText(schema, typeof cell === 'string' ? getCellText(cell) : cell)
}

function parsePersonName(cell: Cell): ParseResult<string> {
  return parseLine(userIdentitySchema.shape.name, cell)
}

/** Also accepts `Ada Reis <ada@example.com>` and `mailto:ada@example.com`. */
function parseEmail(cell: Cell): ParseResult<string> {
  const address = getCellText(cell)
    .replace(/^[^<>@]*<([^<>]+)>$/, '$1')
    .replace(/^mailto:/i, '')
    .replace(/ ?@ ?/, '@')
  return validateValue(emailSchema, address)
}

function parseLevel(cell: Cell): ParseResult<number> {
  const text = getCellText(cell)
  if (GROUND_LEVEL.test(text)) return { value: 0 }
  const [, digits] = LEVEL_NUMBER.exec(text.replace(LEVEL_WORD, '').trim()) ?? []
  if (!digits) return { error: 'unreadable_level' }
  return validateValue(unitFieldsSchema.shape.level, Number(digits))
}

export function removeAreaUnit(text: string): string {
  return text.replace(AREA_UNIT, '')
}

function parseArea(
  schema: z.ZodType<number>,
  cell: Cell,
  { decimalSeparator }: Formats
): ParseResult<number> {
  if (typeof cell === 'number') return validateValue(schema, cell)
  const text = removeAreaUnit(getCellText(cell))
  const isAmbiguous = parseDecimal(text).error === 'ambiguous_number'
  const separator = isAmbiguous ? decimalSeparator : undefined
  if (separator === null) return { error: 'ambiguous_area' }
  const { hundredths } = parseDecimal(text, separator)
  // `parseDecimal` also accepts an amount in euros, which means that the column is the wrong one.
  if (hundredths === undefined || /€|eur/i.test(text)) return { error: 'unreadable_area' }
  return validateValue(schema, hundredths / 100)
}

function parseKeyword<Value>(
  patterns: readonly (readonly [Value, RegExp])[],
  cell: Cell,
  error: string
): ParseResult<Value> {
  const match = patterns.find(([, pattern]) => pattern.test(getCellText(cell)))
  return match ? { value: match[0] } : { error }
}

/** Each parser receives a non-empty cell, and applies the rules of the field's form. */
export const CELL_PARSERS: { [Field in ImportField]: CellParser<RowValues[Field]> } = {
  companyName: (cell) =>
    VACANT.test(getCellText(cell))
      ? { value: null }
      : parseLine(companyFieldsSchema.shape.name, cell),
  unitNumber: (cell) => parseLine(unitFieldsSchema.shape.unitNumber, cell),
  level: parseLevel,
  areaM2: (cell, formats) => parseArea(unitFieldsSchema.shape.areaM2, cell, formats),
  coveredVerandaM2: (cell, formats) => parseArea(verandaAreaSchema, cell, formats),
  openVerandaM2: (cell, formats) => parseArea(verandaAreaSchema, cell, formats),
  leaseStart: (cell, { dateOrder }) => parseDate(getCellText(cell), dateOrder),
  leaseEnd: (cell, { dateOrder }) =>
    OPEN_ENDED.test(getCellText(cell)) ? { value: null } : parseDate(getCellText(cell), dateOrder),
  legalName: (cell) => parseLine(companyFieldsSchema.shape.legalName, cell),
  billingAddress: (cell) => parseText(companyFieldsSchema.shape.billingAddress, cell),
  billingEmail: parseEmail,
  vatId: (cell) => parseLine(companyFieldsSchema.shape.vatId, cell),
  name: parsePersonName,
  firstName: parsePersonName,
  lastName: parsePersonName,
  email: parseEmail,
  role: (cell) => parseKeyword(ROLE_PATTERNS, cell, 'unknown_role'),
  locale: (cell) => parseKeyword(LOCALE_PATTERNS, cell, 'unknown_language')
}
