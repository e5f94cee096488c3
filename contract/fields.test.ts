import { expect, test } from 'vitest'

import { dateSchema, emailSchema, instantSchema, textSchema } from './fields'

test.each(['a\u0000b', 'a\ud800', '\udc00b'])('text %j is rejected as unstorable', (text) => {
  expect(textSchema(10).safeParse(text).error.issues[0].message).toBe('invalid_characters')
})

test('text keeps emoji and line breaks', () => {
  expect(textSchema(10).parse(' 🏢\nok ')).toBe('🏢\nok')
})

test('an e-mail address is trimmed and lower-cased', () => {
  expect(emailSchema.parse(' Ben@Example.com ')).toBe('ben@example.com')
})

test('an instant with an offset is normalized to UTC', () => {
  expect(instantSchema.parse('2027-06-15T10:00:00+02:00')).toBe('2027-06-15T08:00:00.000Z')
})

test.each(['2027-02-30', '0000-01-01', '9999-12-31', 'tomorrow'])(
  'the date %s is rejected',
  (date) => {
    expect(dateSchema.safeParse(date).success).toBe(false)
    expect(instantSchema.safeParse(`${date}T00:00:00Z`).success).toBe(false)
  }
)
