import { expect, test } from 'vitest'

import { createCsvFile, streamCsvFile, unescapeFormulas } from './csv'

const FORMULAS = [
  '=1+1',
  '+1+1',
  '-1+1',
  '@SUM(A1)',
  '＝1+1',
  ' =1+1',
  '\t=1+1',
  '\r=1+1',
  'a;=1+1;',
  'a;"=1+1',
  'a\n=1+1',
  '=HYPERLINK("https://example.com","a")'
]

function getContent(rows) {
  return createCsvFile('test.csv', ['Id', 'Text'], rows).content
}

/** Independent of csv-stringify. As in a spreadsheet, only a quote at a cell's start is special. */
function parseCells(content: string, delimiter: string) {
  const cellPattern = new RegExp(`(?:"((?:[^"]|"")*)")?([^${delimiter}\\r\\n]*)`, 'g')
  return [...content.slice(1).matchAll(cellPattern)]
    .map(([, quoted = '', rest]) => quoted.replaceAll('""', '"') + rest)
    .filter(Boolean)
}

test.for([',', ';', '\t'])('no cell is a formula when the file is split at %j', (delimiter) => {
  const cells = FORMULAS.flatMap((text) => parseCells(getContent([[1, text]]), delimiter))
  expect(cells.filter((cell) => /^\s*[=+\-@＝]/.test(cell))).toEqual([])
})

test('unescapeFormulas restores the exported text', () => {
  for (const text of [...FORMULAS, "O'Neil", "'t Hooft", 'a "b", c']) {
    expect(unescapeFormulas(parseCells(getContent([[1, text]]), ',').at(-1))).toBe(text)
  }
})

test('a negative number stays a number', () => {
  expect(getContent([[-2, null]])).toBe('\ufeff"Id","Text"\r\n-2,\r\n')
})

test('a stream stops reading batches when its consumer stops', async () => {
  let batchCount = 0
  async function* generateBatches() {
    for (; batchCount < 1000; batchCount++) yield [['x'.repeat(100_000)]]
  }
  await streamCsvFile('test.csv', ['Text'], generateBatches()).content.take(2).toArray()
  expect(batchCount).toBeLessThan(5)
})
