import type { CardType } from '@oriel/contract/chat/schemas'
import type { Page, PageQuery } from '@oriel/contract/pagination'

import type { Database } from './db/connection'
import type { Auth } from './features/auth/createAuth'
import type { BoundRoute } from './lib/http/handlers'
import type { Job, JobQueue } from './lib/jobQueue'
import type { DatabaseListener } from './lib/realtime/DatabaseListener'
import type { SocketHub } from './lib/realtime/SocketHub'
import type { Settings } from './lib/settings'
import type { Stop } from './lib/startup'
import type { SessionViewer, Viewer } from './lib/viewer'
import type { Services } from './services'

/** The first parameter of every operation. */
export type Context = Services & {
  settings: Settings
  /** The pool or, inside `runInTransaction`, the transaction. */
  database: Database
  auth: Auth
  jobs: JobQueue
  hub: SocketHub
  listener: DatabaseListener
  features: Feature[]
}

/** Resolves an access token to its viewer, or throws `unauthenticated`. */
export type Authenticate = (context: Context, accessToken?: string) => Promise<SessionViewer>

/** What a feature does with a user's rows on a role change, deactivation, export or erasure. */
export type UserDataHooks = {
  /** The key of this feature's part in a holdings summary and in a personal data download. */
  name: string
  /** Removes the assignments and notifications that the new role of `user` has no access to. */
  applyRoleChange?: (context: Context, user: Viewer) => Promise<void>
  /** Counts the open items that `releaseHoldings` would transfer or cancel. */
  countHoldings?: (context: Context, userId: string) => Promise<number>
  /** Transfers the users' open items to `successorId`, or cancels them if it is null. */
  releaseHoldings?: (
    context: Context,
    release: { actor: Viewer; userIds: string[]; successorId: string | null }
  ) => Promise<void>
  /** Returns JSON with the user's own rows, without staff-only data. */
  exportData?: (context: Context, viewer: Viewer) => Promise<unknown>
  /** Replaces `exportData` for a list that can be too long to hold in memory. */
  exportPage?: (context: Context, viewer: Viewer, query: PageQuery) => Promise<Page<unknown>>
  eraseData?: (context: Context, userId: string) => Promise<void>
}

export type Feature = {
  routes: BoundRoute[]
  jobs?: Job[]
  /** Loads an entity that a chat message refers to. Throws `ApiError` if `viewer` cannot see it. */
  cardLoaders?: Partial<
    Record<CardType, (context: Context, viewer: Viewer, id: string) => Promise<unknown>>
  >
  userData?: UserDataHooks
  /** Registers frame handlers and starts per-process work, before the server listens. */
  start?: (context: Context) => Stop
}

/** Calls `operation` with a context whose `database` is a transaction (a savepoint, if nested). */
export function runInTransaction<Result>(
  context: Context,
  operation: (context: Context) => Promise<Result>
): Promise<Result> {
  return context.database.transaction((database) => operation({ ...context, database }))
}
