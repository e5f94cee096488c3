import { expect, test } from 'vitest'

import { findInQuery } from './findInQuery'

const isEven = (value) => value % 2 === 0

test('a loaded list without the item is not_found', () => {
  expect(findInQuery({ data: [1, 3], error: null }, isEven).error).toMatchObject({ status: 404 })
})

test('a list that is still loading has no error', () => {
  expect(findInQuery({ data: undefined, error: null }, isEven).error).toBeNull()
})
