import { z } from 'zod'

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000'

const WRONG_TYPES = [null, true, 7, 'text', [], {}]
const BAD_NUMBERS = [-1, 0, 0.5, 2 ** 31, 2 ** 53, 1e308]
const BAD_STRINGS = ['', 'a\u0000b', 'a\ud800', `<b>'"\\%_=1+1`, 'a\r\nb', 'x'.repeat(6000)]
const BAD_STRINGS_BY_FORMAT = {
  uuid: [UNKNOWN_ID],
  date: ['2027-02-30', '0000-01-01', '1970-01-01', '2199-12-31', '9999-12-31'],
  'date-time': ['2027-02-30T10:00:00Z', '1970-01-01T00:00:00+23:59', '2199-12-31T23:30:00-23:30'],
  time: ['24:00', '00:00']
}
const BAD_CURSORS = [
  [],
  ['\u0000', '\u0000'],
  ['2027-02-30', UNKNOWN_ID],
  [2 ** 53, UNKNOWN_ID],
  [{}, {}]
].map((values) => Buffer.from(JSON.stringify(values)).toString('base64url'))

function listBadValues(schema) {
  if (schema.type === 'integer' || schema.type === 'number') return [...BAD_NUMBERS, schema.maximum]
  if (schema.type !== 'string' || schema.enum) return []
  const longestValidText = '語'.repeat(schema.maxLength ?? 1)
  return BAD_STRINGS_BY_FORMAT[schema.format] ?? [...BAD_STRINGS, longestValidText]
}

/** Yields copies of `value` in which one position that `schema` describes is wrong or extreme. */
function* mutateValue(schema, value) {
  for (const alternative of schema.anyOf ?? schema.oneOf ?? [])
    yield* mutateValue(alternative, value)
  yield* listBadValues(schema)
  for (const [name, propertySchema] of Object.entries(schema.properties ?? {})) {
    const replacements = [
      undefined,
      ...WRONG_TYPES,
      ...mutateValue(propertySchema, value?.[name]),
      ...(name === 'cursor' ? BAD_CURSORS : [])
    ]
    for (const replacement of replacements) yield { ...value, [name]: replacement }
  }
  if (schema.items) {
    yield [value?.[0], value?.[0]]
    for (const item of mutateValue(schema.items, value?.[0])) yield [item]
  }
}

export function listMutations(schema: z.ZodType, validValue) {
  return [
    ...mutateValue(z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }), validValue)
  ]
}
