import fc from 'fast-check'
import { expect, test } from 'vitest'

import { Formatter } from '../Formatter'
import { i18n } from '../i18n'
import { createScales } from './scales'

const scales = createScales(i18n.t, new Formatter(i18n.t, 'en', 'Europe/Berlin', '2027-06-15'))

test.for([
  ['count', 1, ['0', '1']],
  ['count', 9, ['0', '5', '10']],
  ['percent', 100, ['0', '25%', '50%', '75%', '100%']],
  ['seconds', 330, ['0', '2 min', '4 min', '6 min']],
  ['seconds', 9000, ['0', '1 h', '2 h', '3 h']],
  ['cents', 2_345_600, ['0', '€10k', '€20k', '€30k']]
])('a %s axis up to %i has round labels', ([name, maxValue, expectedLabels]) => {
  expect(scales[name].listTicks(maxValue).map(({ label }) => label)).toEqual(expectedLabels)
})

test('an axis covers any maximum with two to five ticks', () => {
  fc.assert(
    fc.property(fc.constantFrom(...Object.values(scales)), fc.nat(), (scale, maxValue) => {
      const ticks = scale.listTicks(maxValue)
      expect(ticks.at(-1).value).toBeGreaterThanOrEqual(maxValue)
      expect([2, 3, 4, 5]).toContain(ticks.length)
    })
  )
})

test('a duration is written in the unit that suits its size', () => {
  const texts = [45, 250, 5400, 216_000].map(scales.seconds.formatValue)
  expect(texts).toEqual(['45 s', '4 min', '1 h 30 min', '2.5 days'])
})
