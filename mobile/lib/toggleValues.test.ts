import { expect, test } from 'vitest'

import { toggleValues } from './toggleValues'

test('toggling a partly selected floor selects all of it', () => {
  expect(toggleValues(['7A', '8A'], ['8A', '8B'])).toEqual(['7A', '8A', '8B'])
})

test('toggling a fully selected floor clears it', () => {
  expect(toggleValues(['7A', '8A', '8B'], ['8A', '8B'])).toEqual(['7A'])
})
