import { expect, test } from 'vitest'

import { deriveTitle } from './prefill'

test.each([
  ['The light in lift 2 is flickering.', 'The light in lift 2 is flickering'],
  ['It is 27.5 degrees. Can you help?', 'It is 27.5 degrees'],
  ['Tap\nIt drips', 'Tap'],
  ['123456789 '.repeat(20), '123456789 '.repeat(8).trim()],
  ['', '']
])('deriveTitle, case %#', (body, expectedTitle) => {
  expect(deriveTitle(body)).toBe(expectedTitle)
})
