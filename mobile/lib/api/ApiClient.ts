import { commonErrors, isApiError } from '@oriel/contract/errors'
import {
  buildRoutePath,
  type Route,
  type RouteInput,
  type RouteOutput
} from '@oriel/contract/route'

import type { Session } from '../session/Session'
import {
  buildHeaders,
  fetchRoute,
  NetworkError,
  parseResponse,
  requestJson,
  type ServerAddress
} from './request'

const UPLOAD_TIMEOUT_MS = 120_000

export type Upload = { bytes: ArrayBuffer; onProgress?: (fraction: number) => void }

/** Calls contract routes as the signed-in user. */
export class ApiClient {
  constructor(
    private readonly server: ServerAddress,
    private readonly session: Session
  ) {}

  call<R extends Route>(route: R, input: RouteInput<R>): Promise<RouteOutput<R>> {
    return this.sendAuthorized((token) => requestJson(this.server, route, input, token))
  }

  download<R extends Route>(route: R, input: RouteInput<R>): Promise<ArrayBuffer> {
    return this.sendAuthorized((accessToken) =>
      fetchRoute(this.server, { route, input, accessToken }, async (response) => {
        if (!response.ok) parseResponse(response.status, await response.text())
        return response.arrayBuffer()
      })
    )
  }

  /** Uses XMLHttpRequest, because fetch reports no upload progress. */
  upload<R extends Route>(route: R, input: RouteInput<R>, upload: Upload): Promise<RouteOutput<R>> {
    return this.sendAuthorized(async (accessToken) => {
      const request = new XMLHttpRequest()
      request.open(route.method, this.server.url + buildRoutePath(route, input))
      request.timeout = UPLOAD_TIMEOUT_MS
      request.setRequestHeader('content-type', 'application/octet-stream')
      for (const [name, value] of Object.entries(buildHeaders(this.server, accessToken))) {
        request.setRequestHeader(name, value)
      }
      request.upload.addEventListener('progress', ({ loaded, total }) =>
        upload.onProgress?.(loaded / total)
      )
      await new Promise((resolve) => {
        request.addEventListener('loadend', resolve)
        request.send(upload.bytes)
      })
      if (request.status === 0) throw new NetworkError(`upload to ${route.path} got no response`)
      return parseResponse(request.status, request.responseText) as RouteOutput<R>
    })
  }

  private async sendAuthorized<Result>(
    send: (accessToken: string) => Promise<Result>
  ): Promise<Result> {
    const { generation } = this.session
    const accessToken = await this.session.getAccessToken()
    try {
      return await send(accessToken)
    } catch (error) {
      // A request of an ended session must not be repeated with the next user's token.
      const isSameSession = generation === this.session.generation
      if (!isSameSession || !isApiError(error, commonErrors.unauthenticated)) throw error
      this.session.invalidateAccessToken(accessToken)
      return send(await this.session.getAccessToken())
    }
  }
}
