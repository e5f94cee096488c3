import { expect } from '@playwright/test'
import { sql } from 'drizzle-orm'

import { getConversationId, sendMessages } from '../fixtures/chat'
import { getVisibleText } from '../support/browserApp'
import { test } from '../support/journeyTest'

const MESSAGE_COUNT = 10_000

const getBubbles = (page) => page.getByTestId('message-bubble')
const getMessage = (page, body) => getBubbles(page).getByText(body, { exact: true })
const getStoredText = (page) => page.evaluate(() => Object.values(localStorage).join())

async function reloadWithRequestsHeld(page, storedTexts: string[]) {
  for (const text of storedTexts) await expect.poll(() => getStoredText(page)).toContain(text)
  // A handler that neither continues nor fulfills leaves its request pending.
  await page.route(
    ({ pathname }) => !pathname.startsWith('/app'),
    () => undefined
  )
  await page.reload()
}

/** Opens `member`'s conversation with Reception, which has sent "Message 1" to "Message 10000". */
async function openLongConversation({ openApp, server }) {
  const id = await getConversationId(server)
  const { user } = await server.getClient('reception')
  await server.database.execute(sql`
    insert into messages (conversation_id, seq, id, client_id, sender_id, sender_side,
      recipient_side, body, search_terms, at)
    select ${id}, n, gen_random_uuid(), n, ${user.id}, 'desk', 'tenant', 'Message ' || n, '',
      ${server.clock.now()}
    from generate_series(1, ${MESSAGE_COUNT}) n`)
  await server.database.execute(sql`
    update conversations set last_seq = ${MESSAGE_COUNT}, tenant_read_seq = ${MESSAGE_COUNT},
      last_message_at = ${server.clock.now()}
    where id = ${id}`)
  const page = await openApp('member', { path: `/chat/${id}` })
  await getMessage(page, `Message ${MESSAGE_COUNT}`).waitFor()
  return { id, page }
}

/** Returns a handle to a set that collects the text of each row added, removed or changed. */
function observeChangedRows(page) {
  return page.getByRole('log').evaluateHandle((log) => {
    const rowTexts = new Set()
    new MutationObserver((records) => {
      for (const { target, addedNodes, removedNodes } of records) {
        const rows =
          target === log
            ? [...addedNodes, ...removedNodes]
            : [...log.children].filter((row) => row.contains(target))
        for (const row of rows) rowTexts.add(row.textContent)
      }
    }).observe(log, { subtree: true, childList: true, attributes: true, characterData: true })
    return rowTexts
  })
}

test('Home and My Office draw while every API request is held', async ({ openApp }) => {
  const page = await openApp('member')
  await reloadWithRequestsHeld(page, ['12A', 'B2-14', 'rooftop', '/notices', '/bookings'])
  const skeletons = page.getByTestId('skeleton').filter({ visible: true })

  await expect(getVisibleText(page, 'Unit 12A')).toBeVisible()
  await expect(skeletons).toHaveCount(0)
  await getVisibleText(page, 'Unit 12A').click()
  await expect(getVisibleText(page, 'Bay B2-14')).toBeVisible()
  await expect(skeletons).toHaveCount(0)
})

test('a conversation seen before draws while every API request is held', async ({
  openApp,
  server
}) => {
  const id = await getConversationId(server)
  await sendMessages(server, 'reception', id, ['A parcel is here', 'It is at the desk'])
  const page = await openApp('member', { path: `/chat/${id}` })
  await reloadWithRequestsHeld(page, ['"body":"A parcel is here"', '"preview":"It is at the desk"'])

  await expect(getBubbles(page)).toContainText(['A parcel is here', 'It is at the desk'])
})

test('a new message in a conversation of 10,000 changes no other row', async ({
  openApp,
  server
}) => {
  const { id, page } = await openLongConversation({ openApp, server })
  const changedRows = await observeChangedRows(page)

  await sendMessages(server, 'reception', id, ['A parcel is here'])
  await expect.poll(() => getStoredText(page)).toContain(`"tenantReadSeq":${MESSAGE_COUNT + 1}`)

  expect(await changedRows.evaluate((rowTexts) => [...rowTexts])).toEqual([
    expect.stringContaining('A parcel is here')
  ])
})

test('the stored cache keeps the newest 50 messages, however many are loaded', async ({
  openApp,
  server
}) => {
  const { id, page } = await openLongConversation({ openApp, server })
  await expect(async () => {
    await getBubbles(page).first().scrollIntoViewIfNeeded()
    expect(await getBubbles(page).count()).toBeGreaterThan(100)
  }).toPass()

  await sendMessages(server, 'reception', id, [`Message ${MESSAGE_COUNT + 1}`])
  await expect.poll(() => getStoredText(page)).toContain(`"body":"Message ${MESSAGE_COUNT + 1}"`)

  expect((await getStoredText(page)).match(/"body":"Message /g)).toHaveLength(50)
})
