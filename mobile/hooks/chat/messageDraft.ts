import type { Card, Conversation } from '@oriel/contract/chat/schemas'

import { createId } from '@/lib/device/createId'
import type { LocalPhoto } from '@/lib/device/pickPhoto'
import { draftActions } from '@/lib/store/draftsSlice'
import type { AppState, AppStore } from '@/lib/store/store'

import { useAppSelector, useRuntime } from '../runtime'

type MessageDraft = {
  body: string
  card?: Card
  photo?: LocalPhoto
  /** The conversation's `lastSeq` when the writer began or last reviewed it. */
  seenSeq?: number
}

export type MessageDraftControls = {
  draft: MessageDraft
  canSend: boolean
  updateDraft: (changes: Partial<MessageDraft>) => void
  /** Moves the draft to the outbox. */
  sendDraft: () => void
}

const EMPTY_DRAFT: MessageDraft = { body: '' }

function getDraftKey(conversationId: string): string {
  return `chat.${conversationId}`
}

function selectDraft({ drafts }: AppState, conversationId: string): MessageDraft {
  return (drafts[getDraftKey(conversationId)] as MessageDraft | undefined) ?? EMPTY_DRAFT
}

function hasContent({ body, card, photo }: MessageDraft): boolean {
  return Boolean(body.trim() || card || photo)
}

function mergeDraft(store: AppStore, conversationId: string, changes: Partial<MessageDraft>): void {
  const key = getDraftKey(conversationId)
  const value = { ...selectDraft(store.getState(), conversationId), ...changes }
  const isEmpty = value.body === '' && !hasContent(value)
  store.dispatch(isEmpty ? draftActions.cleared(key) : draftActions.saved({ key, value }))
}

export function attachCardToDraft(store: AppStore, conversationId: string, card: Card): void {
  mergeDraft(store, conversationId, { card })
}

export function useMessageDraft({
  id: conversationId,
  lastSeq
}: Conversation): MessageDraftControls {
  const { store, outbox, clock, services } = useRuntime()
  const draft = useAppSelector((state) => selectDraft(state, conversationId))

  function updateDraft(changes: Partial<MessageDraft>): void {
    if ('photo' in changes && draft.photo) void services.files.deleteLocalPhoto(draft.photo.id)
    mergeDraft(store, conversationId, { seenSeq: draft.seenSeq ?? lastSeq, ...changes })
  }

  function sendDraft(): void {
    // Reads the store, so that a second tap before the next render finds an empty draft.
    const current = selectDraft(store.getState(), conversationId)
    if (!hasContent(current)) return
    const { body, card, photo } = current
    outbox.enqueue({
      frame: { clientId: createId(), conversationId, body: body.trim(), card, photoId: photo?.id },
      imageAspectRatio: photo?.aspectRatio ?? null,
      queuedAt: clock.now()
    })
    store.dispatch(draftActions.cleared(getDraftKey(conversationId)))
  }

  return { draft, canSend: hasContent(draft), updateDraft, sendDraft }
}
