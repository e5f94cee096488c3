import { ApiError, commonErrors } from '@oriel/contract/errors'

import type { Context } from '../../context'
import type { SessionViewer } from '../../lib/viewer'

export async function authenticate(
  { auth }: Context,
  accessToken?: string
): Promise<SessionViewer> {
  const sessionId = auth.accessTokens.getSessionId(accessToken)
  const viewer = sessionId && (await auth.loadSessionViewer(sessionId))
  if (!viewer) throw new ApiError(commonErrors.unauthenticated)
  return viewer
}
