import type { passkeyEvents } from '@oriel/contract/passkeys/events'
import { passkeyRoutes } from '@oriel/contract/passkeys/routes'

import type { EventHandlers } from './types'

export const PASSKEY_QUERY_ROUTES = [passkeyRoutes.listPasskeys, passkeyRoutes.getPasskeyOffer]

export const passkeyEventHandlers: EventHandlers<keyof typeof passkeyEvents> = {
  'passkeys.updated': (_event, { cache }) => cache.invalidateRoutes(PASSKEY_QUERY_ROUTES)
}
