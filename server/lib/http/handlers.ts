import type { ParsedRouteInput, Route, RouteOutput } from '@oriel/contract/route'
import type { FastifyReply, FastifyRequest } from 'fastify'

import type { Context } from '../../context'
import type { SessionViewer } from '../viewer'

export type FileResponse = {
  contentType: string
  content: Buffer | string | NodeJS.ReadableStream
  /** Makes the response a download with this name. */
  fileName?: string
}

export type HandlerInput<R extends Route> = ParsedRouteInput<R> & {
  context: Context
  request: FastifyRequest
  reply: FastifyReply
} & (R['access'] extends 'public' ? unknown : { viewer: SessionViewer }) &
  (R extends { upload: object } ? { body: Buffer } : unknown)

type HandlerResult<R extends Route> = R extends { response: 'file' }
  ? Promise<FileResponse>
  : R extends { response: object }
    ? Promise<RouteOutput<R>>
    : Promise<void>

type Handlers<Table extends Record<string, Route>> = {
  [Name in keyof Table]: (input: HandlerInput<Table[Name]>) => HandlerResult<Table[Name]>
}

export type BoundRoute = { route: Route; handler: (input: object) => Promise<unknown> }

/** Pairs each route of a contract table with its handler. A missing handler is a type error. */
export function bindRoutes<Table extends Record<string, Route>>(
  table: Table,
  handlers: NoInfer<Handlers<Table>>
): BoundRoute[] {
  return Object.entries(table).map(([name, route]) => ({
    route,
    handler: handlers[name] as BoundRoute['handler']
  }))
}
