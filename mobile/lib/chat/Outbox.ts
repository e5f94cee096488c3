import { ApiError, commonErrors } from '@oriel/contract/errors'
import type { ServerEvent } from '@oriel/contract/events'
import { photoErrors, photoRoutes } from '@oriel/contract/photos/routes'
import { BehaviorSubject, Subject, type Subscription } from 'rxjs'

import type { ApiClient } from '../api/ApiClient'
import { NetworkError } from '../api/request'
import type { RealtimeClient } from '../realtime/RealtimeClient'
import type { DeviceFiles } from '../services'
import { type NewOutboxEntry, outboxActions, type OutboxEntry } from '../store/outboxSlice'
import type { AppStore } from '../store/store'

export const ACK_TIMEOUT_MS = 5000
const RETRY_DELAY_MS = 1000
/** After this many `internal_error` answers, a message is refused and no longer blocks the next. */
export const MAX_INTERNAL_ERRORS = 5

type Dependencies = {
  store: AppStore
  realtime: RealtimeClient
  api: ApiClient
  files: DeviceFiles
}
type Attempt = { clientId: string; timer?: ReturnType<typeof setTimeout> }

function getUploadErrorCode(error: unknown): string {
  const isSessionError = error instanceof ApiError && error.status === 401
  if (error instanceof NetworkError || isSessionError) return commonErrors.unavailable.code
  return error instanceof ApiError ? error.code : photoErrors.photo_unreadable.code
}

/** Sends stored messages in order: each conversation has at most one unacknowledged message. */
export class Outbox {
  /** The uploaded fraction of each photo in transfer, by `clientId`. */
  readonly uploadProgress$ = new BehaviorSubject<Record<string, number | undefined>>({})
  /** Emits the `conversationId` of each message that the user sends. */
  readonly enqueued$ = new Subject<string>()
  private readonly attemptsByConversation = new Map<string, Attempt>()
  private readonly internalErrorCounts = new Map<string, number>()

  constructor(private readonly dependencies: Dependencies) {}

  start(): Subscription {
    const { realtime } = this.dependencies
    const subscription = realtime.events$.subscribe((event) => this.handleEvent(event))
    subscription.add(
      realtime.status$.subscribe(() => {
        for (const attempt of this.attemptsByConversation.values()) clearTimeout(attempt.timer)
        this.attemptsByConversation.clear()
        this.sendNextEntries()
      })
    )
    return subscription
  }

  enqueue(entry: NewOutboxEntry): void {
    this.dependencies.store.dispatch(outboxActions.queued(entry))
    this.enqueued$.next(entry.frame.conversationId)
    this.sendNextEntries()
  }

  retry(clientId: string): void {
    this.dependencies.store.dispatch(outboxActions.errorChanged({ clientId, errorCode: null }))
    this.sendNextEntries()
  }

  remove(clientId: string): void {
    const entry = this.findEntry(clientId)
    if (!entry) return
    this.dependencies.store.dispatch(outboxActions.removed(clientId))
    if (entry.frame.photoId) void this.dependencies.files.deleteLocalPhoto(entry.frame.photoId)
    this.internalErrorCounts.delete(clientId)
    this.endAttempt(entry)
  }

  private findEntry(clientId: string): OutboxEntry | undefined {
    return this.dependencies.store
      .getState()
      .outbox.find(({ frame }) => frame.clientId === clientId)
  }

  private findAttempt({ frame }: OutboxEntry): Attempt | undefined {
    const attempt = this.attemptsByConversation.get(frame.conversationId)
    return attempt?.clientId === frame.clientId ? attempt : undefined
  }

  private handleEvent(event: ServerEvent): void {
    if (event.type === 'chat.ack') this.remove(event.clientId)
    if (event.type === 'chat.error') this.handleFailure(event.clientId, event.code)
  }

  private sendNextEntries(): void {
    const { store, realtime } = this.dependencies
    if (realtime.status$.value !== 'open') return
    for (const entry of store.getState().outbox) {
      const isBlocked = this.attemptsByConversation.has(entry.frame.conversationId)
      if (entry.errorCode === null && !isBlocked) void this.sendEntry(entry)
    }
  }

  private async sendEntry(entry: OutboxEntry): Promise<void> {
    const { clientId, conversationId, photoId } = entry.frame
    const attempt: Attempt = { clientId }
    this.attemptsByConversation.set(conversationId, attempt)
    const errorCode =
      photoId && (await this.uploadPhoto(clientId, photoId).catch(getUploadErrorCode))
    // The message was discarded, or the socket changed, during the upload.
    if (this.findAttempt(entry) !== attempt) return
    if (errorCode) return this.handleFailure(clientId, errorCode)
    this.scheduleResend(entry, ACK_TIMEOUT_MS)
    this.dependencies.realtime.send({ type: 'chat.send', ...entry.frame })
  }

  private async uploadPhoto(clientId: string, photoId: string): Promise<undefined> {
    const { api, files } = this.dependencies
    const onProgress = (fraction?: number): void =>
      this.uploadProgress$.next({ ...this.uploadProgress$.value, [clientId]: fraction })
    try {
      onProgress(0)
      const bytes = await files.readLocalPhoto(photoId)
      await api.upload(photoRoutes.uploadPhoto, { params: { id: photoId } }, { bytes, onProgress })
    } finally {
      onProgress(undefined)
    }
  }

  private handleFailure(clientId: string, errorCode: string): void {
    const entry = this.findEntry(clientId)
    if (!entry) return
    if (errorCode === commonErrors.unavailable.code)
      return this.scheduleResend(entry, RETRY_DELAY_MS)
    const errorCount = (this.internalErrorCounts.get(clientId) ?? 0) + 1
    if (errorCode === commonErrors.internal_error.code && errorCount < MAX_INTERNAL_ERRORS) {
      this.internalErrorCounts.set(clientId, errorCount)
      return this.scheduleResend(entry, RETRY_DELAY_MS)
    }
    this.internalErrorCounts.delete(clientId)
    this.dependencies.store.dispatch(outboxActions.errorChanged({ clientId, errorCode }))
    this.endAttempt(entry)
  }

  private scheduleResend(entry: OutboxEntry, delayMs: number): void {
    const attempt = this.findAttempt(entry)
    if (!attempt) return
    clearTimeout(attempt.timer)
    attempt.timer = setTimeout(() => this.endAttempt(entry), delayMs)
  }

  private endAttempt(entry: OutboxEntry): void {
    const attempt = this.findAttempt(entry)
    if (!attempt) return
    clearTimeout(attempt.timer)
    this.attemptsByConversation.delete(entry.frame.conversationId)
    this.sendNextEntries()
  }
}
