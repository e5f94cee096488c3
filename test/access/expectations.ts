import type { ServerEventType } from '@oriel/contract/events'
import type { Route } from '@oriel/contract/route'

import type { TestServer } from '../support/testServer'

// Personas are keys of TEST_LOGINS. By convention `member` (of Halden) owns the row under test.
export const HALDEN = ['member', 'colleague', 'admin']
export const KESTREL = ['otherMember', 'otherAdmin']
export const TENANTS = [...HALDEN, ...KESTREL]
export const STAFF = ['reception', 'facilities', 'management']
export const SIGNED_IN = [...TENANTS, ...STAFF]
export const EVERYONE = [...SIGNED_IN, 'signedOut']

export type RouteExpectation = {
  route: Route
  /** These get a success. Personas in neither list get 403, or 401 if signed out. */
  allowed: string[]
  /** These have the role but not the row, and get 404. */
  notFound?: string[]
  /** For a list: exactly these personas find the input's `marker` text in the response. */
  markerVisibleTo?: string[]
  /** Called again after each write, and for each persona if it declares that parameter. */
  createInput?: (server: TestServer, persona: string) => object | Promise<object>
}

export type EventExpectation = {
  type: ServerEventType
  /** Exactly these personas receive the event. The first one also runs the app's cache. */
  recipients: string[]
  prepare: (server: TestServer) => Promise<{
    /** `sockets` holds an open socket per persona. */
    trigger: (sockets) => unknown
    /** The `[route, input]` queries that the event changes for the first recipient. */
    changedQueries?: [Route, object?][]
  }>
}

export type AccessExpectations = { routes: RouteExpectation[]; events: EventExpectation[] }
