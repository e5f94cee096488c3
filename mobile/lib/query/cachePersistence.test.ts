import { expect, test } from 'vitest'

import { getMessageWindowKey } from '../chat/messageWindow'
import { MAX_STORED_CHARACTERS, MAX_STORED_MESSAGES, serializeCache } from './cachePersistence'

function getStoredQueries(queries) {
  return JSON.parse(
    serializeCache({ timestamp: 0, buster: '', clientState: { mutations: [], queries } })
  ).clientState.queries
}

test('only the newest messages of a long conversation are stored', () => {
  const data = Array.from({ length: 10_000 }, (_, index) => ({ seq: index + 1 }))
  const [stored] = getStoredQueries([
    { queryKey: getMessageWindowKey({ conversationId: 'id' }), state: { data } }
  ])
  expect(stored.state.data).toEqual(data.slice(-MAX_STORED_MESSAGES))
})

test('the least recently updated queries are dropped at the size limit', () => {
  const data = { text: 'x'.repeat(MAX_STORED_CHARACTERS * 0.4) }
  const queries = [1, 3, 2].map((dataUpdatedAt) => ({
    queryKey: [dataUpdatedAt],
    state: { data, dataUpdatedAt }
  }))
  expect(getStoredQueries(queries).map(({ queryKey }) => queryKey)).toEqual([[3], [2]])
})
