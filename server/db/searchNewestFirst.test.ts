import { requestRoutes } from '@oriel/contract/requests/routes'
import { REQUEST_TYPES } from '@oriel/contract/requests/schemas'
import { getTitles, insertOpenRequests } from '@oriel/test/fixtures/requests'
import { test } from '@oriel/test/support/serverTest'
import { expect } from 'vitest'

const ROW_COUNT = 6000

async function listAllTitles(client, query) {
  const titles = []
  let cursor
  do {
    const page = await client.call(requestRoutes.listRequests, {
      query: { ...query, cursor, limit: 100 }
    })
    titles.push(...getTitles(page.items))
    cursor = page.nextCursor
  } while (cursor)
  return titles
}

test('a staff search pages through every match, whether recent, old or frequent', async ({
  server,
  reception
}) => {
  await insertOpenRequests(server, ROW_COUNT)
  const numbersOfFirstType = Array.from(
    { length: ROW_COUNT },
    (_, index) => ROW_COUNT - index
  ).filter((number) => number % REQUEST_TYPES.length === 1)
  for (const prefix of ['5', '9', '']) {
    expect(
      await listAllTitles(reception, { search: `task ${prefix}`, type: REQUEST_TYPES[0] })
    ).toEqual(
      numbersOfFirstType
        .map((number) => `Task ${number}`)
        .filter((title) => title.startsWith(`Task ${prefix}`))
    )
  }
})
