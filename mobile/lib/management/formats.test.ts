import { expect, test } from 'vitest'

import { formatTimeZone } from './formats'

test('a time zone is shown with its city first', () => {
  expect(formatTimeZone('America/New_York')).toBe('New York, America')
})
