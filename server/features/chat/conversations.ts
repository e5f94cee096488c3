import type { Conversation, InboxView } from '@oriel/contract/chat/schemas'
import { idSchema, instantSchema } from '@oriel/contract/fields'
import type { Page, PageQuery } from '@oriel/contract/pagination'
import { type Desk, DESKS } from '@oriel/contract/roles'
import { and, count, eq, isNotNull, not, type SQL, sql } from 'drizzle-orm'
import { alias } from 'drizzle-orm/pg-core'

import type { Context } from '../../context'
import { createKeyset, toSinglePage } from '../../db/pagination'
import { getRowOrNotFound, getSingleRow } from '../../db/queries'
import { conversations, messages } from '../../db/schema/chat'
import { units } from '../../db/schema/office'
import { companies, users } from '../../db/schema/people'
import type { Viewer } from '../../lib/viewer'
import { getConversationAccessFilter } from './access'
import { ensureConversation } from './conversationRows'

export const PREVIEW_LENGTH = 160

type InboxQuery = PageQuery & { view: InboxView; desk?: Desk }
type Selection = { filter?: SQL; orderBy?: SQL[]; limit: number }

const assignees = alias(users, 'assignees')

const inboxColumns = {
  userName: users.name,
  userRole: users.role,
  userDeactivatedAt: users.deactivatedAt,
  companyId: companies.id,
  companyName: companies.name,
  unitNumbers: sql<string[]>`array(
    select ${units.unitNumber} from ${units}
    where ${units.companyId} = ${companies.id} and ${units.archivedAt} is null
    order by ${units.level}, ${units.unitNumber}
  )`,
  isResolved: conversations.isResolved,
  assigneeId: conversations.assigneeId,
  assigneeName: assignees.name,
  waitingSince: conversations.waitingSince
}

function getUnreadCountColumn(viewer: Viewer): SQL<number> {
  return sql`${viewer.role === 'staff' ? conversations.deskUnreadCount : conversations.tenantUnreadCount}`
}

async function selectConversations(
  { database }: Context,
  viewer: Viewer,
  { filter, orderBy = [], limit }: Selection
): Promise<Conversation[]> {
  const rows = await database
    .select({
      id: conversations.id,
      desk: conversations.desk,
      userId: conversations.userId,
      lastSeq: conversations.lastSeq,
      lastMessageAt: conversations.lastMessageAt,
      tenantReadSeq: conversations.tenantReadSeq,
      deskReadSeq: conversations.deskReadSeq,
      unreadCount: getUnreadCountColumn(viewer),
      lastMessage: sql<Conversation['lastMessage']>`(
        select json_build_object(
          'senderId', ${messages.senderId},
          'preview', left(${messages.body}, ${PREVIEW_LENGTH}),
          'hasImage', ${messages.photoId} is not null
        )
        from ${messages}
        where ${messages.conversationId} = ${conversations.id} and ${messages.seq} = ${conversations.lastSeq}
      )`,
      inbox: inboxColumns
    })
    .from(conversations)
    .innerJoin(users, eq(users.id, conversations.userId))
    .innerJoin(companies, eq(companies.id, users.companyId))
    .leftJoin(assignees, eq(assignees.id, conversations.assigneeId))
    .where(and(getConversationAccessFilter(viewer), filter))
    .orderBy(...orderBy)
    .limit(limit)
  return rows.map((row) => ({
    ...row,
    chatChannelId: row.id,
    inbox: viewer.role === 'staff' ? row.inbox : undefined
  }))
}

async function listTenantConversations(context: Context, viewer: Viewer): Promise<Conversation[]> {
  const selection = {
    orderBy: [sql`${conversations.lastMessageAt} desc nulls last`, sql`${conversations.desk} desc`],
    limit: DESKS.length
  }
  const existing = await selectConversations(context, viewer, selection)
  if (existing.length === DESKS.length) return existing
  for (const desk of DESKS) await ensureConversation(context, viewer.userId, desk)
  return selectConversations(context, viewer, selection)
}

/** Matches one page by its ids, so that a view without an index in its order joins only that page. */
function buildPageFilter(
  { database }: Context,
  viewer: Viewer,
  { filter, orderBy = [], limit }: Selection
): SQL {
  const pageIds = database
    .select({ id: conversations.id })
    .from(conversations)
    .where(and(getConversationAccessFilter(viewer), filter))
    .orderBy(...orderBy)
    .limit(limit)
  return sql`${conversations.id} = any(array${pageIds})`
}

async function listInbox(
  context: Context,
  viewer: Viewer,
  query: InboxQuery
): Promise<Page<Conversation>> {
  const viewFilters: Record<InboxView, SQL | undefined> = {
    waiting: isNotNull(conversations.waitingSince),
    mine: and(eq(conversations.assigneeId, viewer.userId), not(conversations.isResolved)),
    all: undefined,
    resolved: eq(conversations.isResolved, true)
  }
  const isWaitingView = query.view === 'waiting'
  const keyset = createKeyset(query, isWaitingView ? 'asc' : 'desc', [
    [isWaitingView ? conversations.waitingSince : conversations.lastMessageAt, instantSchema],
    [conversations.id, idSchema]
  ])
  const filter = and(
    isNotNull(conversations.lastMessageAt),
    query.desk && eq(conversations.desk, query.desk),
    viewFilters[query.view],
    keyset.filter
  )
  const rows = await selectConversations(context, viewer, {
    ...keyset,
    filter: isWaitingView ? buildPageFilter(context, viewer, { ...keyset, filter }) : filter
  })
  return keyset.toPage(rows, (row) => [
    isWaitingView ? (row.inbox?.waitingSince ?? null) : row.lastMessageAt,
    row.id
  ])
}

export async function listConversations(
  context: Context,
  viewer: Viewer,
  query: InboxQuery
): Promise<Page<Conversation>> {
  if (viewer.role === 'staff') return listInbox(context, viewer, query)
  return toSinglePage(await listTenantConversations(context, viewer))
}

export async function getConversation(
  context: Context,
  viewer: Viewer,
  id: string
): Promise<Conversation> {
  const filter = eq(conversations.id, id)
  return getRowOrNotFound(await selectConversations(context, viewer, { filter, limit: 1 }))
}

export async function getConversationCounts(
  { database }: Context,
  viewer: Viewer,
  desk?: Desk
): Promise<{ unreadCount: number; waitingCount?: number }> {
  const isStaff = viewer.role === 'staff'
  const needsAttention = sql`(${conversations.waitingSince} is not null or ${conversations.deskUnreadCount} > 0)`
  const rows = await database
    .select({
      unreadCount: sql<number>`coalesce(sum(${getUnreadCountColumn(viewer)}), 0)::int`,
      waitingCount: count(conversations.waitingSince)
    })
    .from(conversations)
    .where(
      and(
        getConversationAccessFilter(viewer),
        desk && eq(conversations.desk, desk),
        isStaff ? needsAttention : undefined
      )
    )
  const counts = getSingleRow(rows)
  return isStaff ? counts : { unreadCount: counts.unreadCount }
}
