import type { SavedReply } from '@oriel/contract/chat/schemas'
import { and, eq, type SQL } from 'drizzle-orm'

import type { Context } from '../../context'
import { getRowOrNotFound } from '../../db/queries'
import { savedReplies } from '../../db/schema/chat'
import { getViewerDesk, type Viewer } from '../../lib/viewer'

function getSavedReplyAccessFilter(viewer: Viewer): SQL {
  return eq(savedReplies.desk, getViewerDesk(viewer))
}

export function listSavedReplies({ database }: Context, viewer: Viewer): Promise<SavedReply[]> {
  return database
    .select()
    .from(savedReplies)
    .where(getSavedReplyAccessFilter(viewer))
    .orderBy(savedReplies.title)
}

export async function putSavedReply(
  { database }: Context,
  viewer: Viewer,
  { id, title, body }: SavedReply
): Promise<SavedReply> {
  const rows = await database
    .insert(savedReplies)
    .values({ id, title, body, desk: getViewerDesk(viewer) })
    .onConflictDoUpdate({
      target: savedReplies.id,
      set: { title, body },
      setWhere: getSavedReplyAccessFilter(viewer)
    })
    .returning()
  return getRowOrNotFound(rows)
}

export async function deleteSavedReply(
  { database }: Context,
  viewer: Viewer,
  id: string
): Promise<void> {
  const rows = await database
    .delete(savedReplies)
    .where(and(eq(savedReplies.id, id), getSavedReplyAccessFilter(viewer)))
    .returning({ id: savedReplies.id })
  getRowOrNotFound(rows)
}
