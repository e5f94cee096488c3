import type { z } from 'zod'

import type { AccessRole } from './roles'

export type Route = {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'
  path: string
  summary: string
  /** Other roles get 403. Row-level scope is the feature's access rule, and answers 404. */
  access: 'public' | readonly AccessRole[]
  params?: z.ZodType
  query?: z.ZodType
  body?: z.ZodType
  /** The request body is raw bytes, sent as `application/octet-stream`. */
  upload?: { maxBytes: number }
  /** A JSON schema, or `'file'` for a download. Without one the route answers 204. */
  response?: z.ZodType | 'file'
}

export function defineRoutes<const Table extends Record<string, Route>>(table: Table): Table {
  return table
}

type InputPart = 'params' | 'query' | 'body'

/** What a client passes to call the route. */
export type RouteInput<R extends Route> = { [Part in InputPart & keyof R]: z.input<R[Part]> }

/** What the route's handler receives after validation. */
export type ParsedRouteInput<R extends Route> = { [Part in InputPart & keyof R]: z.output<R[Part]> }

export type RouteOutput<R extends Route> = R extends { response: z.ZodType }
  ? z.output<R['response']>
  : undefined

type UrlParts = { params?: Record<string, unknown>; query?: Record<string, unknown> }

/** Returns the route's path with `input.params` substituted and `input.query` appended. */
export function buildRoutePath(route: Route, input: object = {}): string {
  const { params = {}, query = {} } = input as UrlParts
  const path = route.path.replace(/:(\w+)/g, (_match, name: string) =>
    encodeURIComponent(String(params[name]))
  )
  const queryString = new URLSearchParams(
    Object.entries(query)
      .filter(([, value]) => value !== undefined && value !== null)
      .map(([name, value]): [string, string] => [name, String(value)])
  ).toString()
  return queryString ? `${path}?${queryString}` : path
}
