import { APP_VERSION_HEADER, appVersionErrors, isOlderVersion } from '@oriel/contract/appVersion'
import { authRoutes } from '@oriel/contract/auth/routes'
import { ApiError } from '@oriel/contract/errors'
import type { FastifyRequest } from 'fastify'

import type { Settings } from '../settings'

/** A client without the version header is an API client, and is not checked. */
export function assertSupportedAppVersion(request: FastifyRequest, settings: Settings): void {
  const version = request.headers[APP_VERSION_HEADER]
  // An outdated app must still be able to deliver a sign-out that it made offline.
  if (typeof version !== 'string' || request.routeOptions.url === authRoutes.signOut.path) return
  if (isOlderVersion(version, settings.MIN_APP_VERSION)) {
    throw new ApiError(appVersionErrors.app_outdated, {
      details: { updateUrl: settings.APP_UPDATE_URL }
    })
  }
}
