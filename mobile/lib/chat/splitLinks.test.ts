import fc from 'fast-check'
import { expect, test } from 'vitest'

import { splitLinks } from './splitLinks'

const getHrefs = (text) => splitLinks(text).flatMap(({ href }) => href ?? [])

test('web and e-mail addresses become links, without trailing punctuation', () => {
  expect(getHrefs('See https://example.com/a?b=1, or write to desk@example.com.')).toEqual([
    'https://example.com/a?b=1',
    'mailto:desk@example.com'
  ])
})

test('other schemes stay text', () => {
  expect(getHrefs('javascript:alert(1) file:///etc/passwd')).toEqual([])
})

test('the segments concatenate to the original text', () => {
  const text = fc
    .array(fc.oneof(fc.string({ unit: 'grapheme' }), fc.webUrl(), fc.constant('\n')))
    .map((parts) => parts.join(' '))
  fc.assert(
    fc.property(
      text,
      (value) =>
        void expect(
          splitLinks(value)
            .map((segment) => segment.text)
            .join('')
        ).toBe(value)
    )
  )
})
