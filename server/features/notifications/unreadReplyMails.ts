import { UNREAD_REPLY_MAIL_DELAY_MINUTES } from '@oriel/contract/notifications/schemas'
import { addMinutes } from '@oriel/contract/time'
import { and, between, desc, eq, isNull, sql } from 'drizzle-orm'

import { type Context, runInTransaction } from '../../context'
import { acquireTransactionLock } from '../../db/queries'
import { conversations, messages } from '../../db/schema/chat'
import { users } from '../../db/schema/people'
import type { Job } from '../../lib/jobQueue'
import { selectPushSessionIds } from './pushTokens'
import { getUnreadReplyMail } from './texts'

// Bounds the scan to recent conversations, and still covers a server outage over a weekend.
const LOOKBACK_MINUTES = 3 * 24 * 60
const MAX_QUOTED_REPLIES = 10

type ReplyRange = { conversationId: string; firstSeq: number; lastSeq: number }

export const sendUnreadReplyMailJob: Job<ReplyRange> = {
  name: 'send-unread-reply-mail',
  async run({ database, mailer, settings }, { conversationId, firstSeq, lastSeq }) {
    const [recipient] = await database
      .select({
        email: users.email,
        locale: users.locale,
        desk: conversations.desk,
        readSeq: conversations.tenantReadSeq
      })
      .from(conversations)
      .innerJoin(users, eq(users.id, conversations.userId))
      .where(and(eq(conversations.id, conversationId), isNull(users.deactivatedAt)))
    if (!recipient) return
    const newestReplies = await database
      .select({ senderName: users.name, body: messages.body, photoId: messages.photoId })
      .from(messages)
      .innerJoin(users, eq(users.id, messages.senderId))
      .where(
        and(
          eq(messages.conversationId, conversationId),
          eq(messages.recipientSide, 'tenant'),
          between(messages.seq, Math.max(firstSeq, recipient.readSeq + 1), lastSeq)
        )
      )
      .orderBy(desc(messages.seq))
      .limit(MAX_QUOTED_REPLIES)
    if (newestReplies.length === 0) return
    const mail = getUnreadReplyMail({
      desk: recipient.desk,
      replies: newestReplies.toReversed(),
      conversationUrl: `${settings.PUBLIC_URL}/app/chat/${conversationId}`
    })
    await mailer.send({ to: recipient.email, ...mail[recipient.locale] })
  }
}

/** Advances the mail position of each due conversation, and returns the range that it passed. */
async function claimDueReplies(context: Context): Promise<ReplyRange[]> {
  const now = context.clock.now()
  const { rows } = await context.database.execute<ReplyRange>(sql`
    with due as (
      select conversations.id, oldest.seq as first_seq, conversations.last_seq
      from conversations
      left join reply_mail_positions mailed on mailed.conversation_id = conversations.id
      cross join lateral (
        select seq, at from messages
        where conversation_id = conversations.id and recipient_side = 'tenant'
          and seq > greatest(conversations.tenant_read_seq, mailed.seq)
        order by seq limit 1
      ) oldest
      where conversations.last_message_at > ${addMinutes(now, -LOOKBACK_MINUTES)}
        and conversations.tenant_unread_count > 0
        and oldest.at <= ${addMinutes(now, -UNREAD_REPLY_MAIL_DELAY_MINUTES)}
        and not exists (${selectPushSessionIds(context, sql`conversations.user_id`)})
        and not exists (
          select from muted_notification_kinds
          where user_id = conversations.user_id and kind = 'chat'
        )
    ),
    advanced as (
      insert into reply_mail_positions (conversation_id, seq)
      select id, last_seq from due
      on conflict (conversation_id) do update set seq = excluded.seq
    )
    select id as "conversationId", first_seq as "firstSeq", last_seq as "lastSeq" from due`)
  return rows
}

export const queueUnreadReplyMailsJob: Job = {
  name: 'queue-unread-reply-mails',
  cron: '* * * * *',
  run: (context) =>
    runInTransaction(context, async (context) => {
      const { database, jobs } = context
      await acquireTransactionLock(database, 'unread-reply-mails')
      await jobs.enqueue(database, sendUnreadReplyMailJob, await claimDueReplies(context))
    })
}
