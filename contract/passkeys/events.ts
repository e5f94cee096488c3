import { z } from 'zod'

export const passkeyEvents = {
  /** A passkey of the recipient was added, used or removed, or the offer was dismissed. */
  'passkeys.updated': z.object({})
}
