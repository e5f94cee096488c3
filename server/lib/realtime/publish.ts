import type { ServerEvent } from '@oriel/contract/events'
import { sql } from 'drizzle-orm'

import type { Database } from '../../db/connection'
import type { Topic } from './topics'

export const EVENT_CHANNEL = 'oriel_events'

/** A null `event` closes the sockets of `topics`. */
export type EventNotification = { topics: Topic[]; event: ServerEvent | null }

// NOTIFY fails at 8,000 bytes. 70 topics take under 4,000, which leaves 4,000 for the event.
const TOPICS_PER_NOTIFICATION = 70

async function notifyProcesses(
  transaction: Database,
  { topics, event }: EventNotification
): Promise<void> {
  const payloads: string[] = []
  for (let start = 0; start < topics.length; start += TOPICS_PER_NOTIFICATION) {
    const chunk = topics.slice(start, start + TOPICS_PER_NOTIFICATION)
    payloads.push(JSON.stringify({ topics: chunk, event }))
  }
  if (payloads.length === 0) return
  await transaction.execute(
    sql`select pg_notify(${EVENT_CHANNEL}, payload) from unnest(${sql.param(payloads)}::text[]) payload`
  )
}

/**
 * Sends `event` to the sockets of `topics` on every server process when `transaction` commits.
 * The event must stay under 4,000 bytes: send ids and short fields.
 */
export async function publishEvent(
  transaction: Database,
  topics: Topic[],
  event: ServerEvent
): Promise<void> {
  await notifyProcesses(transaction, { topics: [...new Set(topics)], event })
}

/** Closes the sockets of `topics` on commit. Clients whose session is still valid reconnect. */
export async function disconnectSockets(transaction: Database, topics: Topic[]): Promise<void> {
  await notifyProcesses(transaction, { topics, event: null })
}
