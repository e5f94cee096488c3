import { eq, sql } from 'drizzle-orm'

import type { Context } from '../../context'
import { conversations, type MessageKey, messages } from '../../db/schema/chat'
import { users } from '../../db/schema/people'
import { getConversationTopics } from './access'
import { messageColumns, toMessage } from './messages'
import { MESSAGE_CHANNEL } from './storeStatement'

type BatchNotification = { batchId: string; keys: MessageKey[] }

/** Delivers messages that this process's writer did not deliver itself to this process's sockets. */
export class MessageRelay {
  private readonly localBatches = new Map<string, Promise<boolean>>()
  private deliveryChain = Promise.resolve()

  constructor(private readonly context: Context) {
    context.listener.onNotification(MESSAGE_CHANNEL, (payload) => {
      const notification = JSON.parse(payload) as BatchNotification
      this.deliveryChain = this.deliveryChain.then(() => this.relayBatch(notification))
    })
  }

  /**
   * Skips the batch's notification if `isDelivered` resolves to true. A commit whose result was lost
   * resolves to false, and its messages are then relayed like another process's.
   */
  trackLocalBatch(batchId: string, isDelivered: Promise<boolean>): void {
    this.localBatches.set(batchId, isDelivered)
    void isDelivered.then((delivered) => delivered || this.localBatches.delete(batchId))
  }

  private async relayBatch({ batchId, keys }: BatchNotification): Promise<void> {
    const isDelivered = await this.localBatches.get(batchId)
    this.localBatches.delete(batchId)
    const { database, hub, logger } = this.context
    if (isDelivered || !hub.hasConnections('tower')) return
    try {
      const rows = await database
        .select({ ...messageColumns, userId: conversations.userId, desk: conversations.desk })
        .from(messages)
        .innerJoin(users, eq(users.id, messages.senderId))
        .innerJoin(conversations, eq(conversations.id, messages.conversationId))
        .where(
          sql`(${messages.conversationId}, ${messages.seq}) in (
            select (key->>0)::uuid, (key->>1)::int from jsonb_array_elements(${JSON.stringify(keys)}) key
          )`
        )
        .orderBy(messages.seq)
      for (const row of rows) {
        hub.deliver(getConversationTopics(row), { type: 'chat.message', ...toMessage(row) })
      }
    } catch (error) {
      logger.error({ err: error }, 'loading relayed messages failed')
      hub.requestResync()
    }
  }
}
