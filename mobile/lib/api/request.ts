import { APP_VERSION_HEADER } from '@oriel/contract/appVersion'
import { ApiError, commonErrors, errorBodySchema } from '@oriel/contract/errors'
import {
  buildRoutePath,
  type Route,
  type RouteInput,
  type RouteOutput
} from '@oriel/contract/route'

export type ServerAddress = { url: string; appVersion: string }

const REQUEST_TIMEOUT_MS = 30_000

/** The request got no response. The server may or may not have processed it. */
export class NetworkError extends Error {}

/** True if the same request can succeed later. */
export function isTransientError(error: unknown): boolean {
  return error instanceof NetworkError || (error instanceof ApiError && error.status >= 500)
}

export function buildHeaders(server: ServerAddress, accessToken?: string): Record<string, string> {
  return {
    [APP_VERSION_HEADER]: server.appVersion,
    ...(accessToken && { authorization: `Bearer ${accessToken}` })
  }
}

/** A body that is not the API's JSON comes from a proxy or a captive portal, and is `unavailable`. */
export function parseResponse(status: number, text: string): unknown {
  if (status === 204) return undefined
  let json: unknown
  try {
    json = JSON.parse(text)
  } catch {
    throw new ApiError(commonErrors.unavailable)
  }
  if (status < 300) return json
  const body = errorBodySchema.safeParse(json).data
  throw body ? new ApiError({ ...body, status }, body) : new ApiError(commonErrors.unavailable)
}

/** Sends the request and reads its body with `readBody`, within one timeout. */
export async function fetchRoute<Body>(
  server: ServerAddress,
  request: { route: Route; input: object; accessToken?: string },
  readBody: (response: Response) => Promise<Body>
): Promise<Body> {
  const { route, input, accessToken } = request
  const body = 'body' in input ? JSON.stringify(input.body) : undefined
  const controller = new AbortController()
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS)
  try {
    const response = await fetch(server.url + buildRoutePath(route, input), {
      method: route.method,
      headers: {
        ...buildHeaders(server, accessToken),
        ...(body && { 'content-type': 'application/json' })
      },
      body,
      credentials: 'include',
      signal: controller.signal
    })
    return await readBody(response)
  } catch (error) {
    if (error instanceof ApiError) throw error
    throw new NetworkError(`${route.method} ${route.path} got no response`, { cause: error })
  } finally {
    clearTimeout(timer)
  }
}

export function requestJson<R extends Route>(
  server: ServerAddress,
  route: R,
  input: RouteInput<R>,
  accessToken?: string
): Promise<RouteOutput<R>> {
  return fetchRoute(
    server,
    { route, input, accessToken },
    async (response) => parseResponse(response.status, await response.text()) as RouteOutput<R>
  )
}
