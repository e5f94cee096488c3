import type { DeskAvailability } from '@oriel/contract/chat/schemas'
import { type Desk, DESKS } from '@oriel/contract/roles'
import { addMinutes } from '@oriel/contract/time'
import { and, desc, eq, gt, isNotNull, sql } from 'drizzle-orm'

import type { Context } from '../../context'
import { conversations, messages } from '../../db/schema/chat'
import { listOnlineDesks } from './deskPresence'

export const MIN_REPLY_SAMPLES = 5
const MAX_REPLY_SAMPLES = 50
const REPLY_SAMPLE_WINDOW_MINUTES = 30 * 24 * 60

async function getUsualReplySeconds(
  { database, clock }: Context,
  desk: Desk
): Promise<number | null> {
  const replies = await database
    .select({ seconds: sql<number>`${messages.replySeconds}` })
    .from(messages)
    .innerJoin(conversations, eq(conversations.id, messages.conversationId))
    .where(
      and(
        isNotNull(messages.replySeconds),
        gt(messages.at, addMinutes(clock.now(), -REPLY_SAMPLE_WINDOW_MINUTES)),
        eq(conversations.desk, desk)
      )
    )
    .orderBy(desc(messages.at))
    .limit(MAX_REPLY_SAMPLES)
  if (replies.length < MIN_REPLY_SAMPLES) return null
  const sortedSeconds = replies.map(({ seconds }) => seconds).toSorted((a, b) => a - b)
  return sortedSeconds[Math.floor(sortedSeconds.length / 2)] ?? null
}

export async function listDeskAvailability(context: Context): Promise<DeskAvailability[]> {
  const onlineDesks = await listOnlineDesks(context)
  return Promise.all(
    DESKS.map(async (desk) => ({
      desk,
      isOnline: onlineDesks.includes(desk),
      usualReplySeconds: await getUsualReplySeconds(context, desk)
    }))
  )
}
