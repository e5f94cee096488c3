import { expect, test } from 'vitest'

import { getSearchExcerpt } from './searchExcerpt'

test('words match by their beginning, whatever the case or accents', () => {
  const matches = getSearchExcerpt('Decaf at Café Zürich?', 'CAF zur').filter(
    ({ isMatch }) => isMatch
  )
  expect(matches.map(({ text }) => text)).toEqual(['Café', 'Zürich'])
})

test('the excerpt starts four words before the first match', () => {
  const segments = getSearchExcerpt('one two three four five\nsix parcel.', 'parcel')
  expect(segments.map(({ text }) => text).join('')).toBe('… three four five six parcel.')
})
