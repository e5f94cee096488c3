import { expect, test } from 'vitest'

import { de } from './de'
import { en } from './en'

const contractModules = import.meta.glob(['../../contract/**/*.ts', '!**/*.test.ts'], {
  eager: true
})

function getPlaceholdersByKey(node, path = '') {
  if (typeof node === 'string')
    return { [path]: [...new Set(node.match(/\{\{(?!count\})\w+/g))].sort() }
  return Object.assign(
    {},
    ...Object.entries(node).map(([key, child]) => getPlaceholdersByKey(child, `${path}.${key}`))
  )
}

test('German has the same keys and placeholders as English', () => {
  expect(getPlaceholdersByKey(de)).toEqual(getPlaceholdersByKey(en))
})

test('every error code of the contract has a translation', () => {
  const errorTables = Object.values(contractModules).flatMap((module) =>
    Object.entries(module).filter(([name]) => name.endsWith('Errors'))
  )
  const translatedCodes = Object.values(en).flatMap(({ errors = {} }) => Object.keys(errors))
  const codes = errorTables.flatMap(([, table]) => Object.keys(table))
  expect(codes).toContain('not_registered')
  expect(codes.filter((code) => !translatedCodes.includes(code))).toEqual([])
})
