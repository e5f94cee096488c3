import type { RateLimit } from '../../lib/rateLimit'

/** Bounds the welcome mails that one user can cause, and the addresses that they can try out. */
export const NEW_ADDRESSES_PER_USER: RateLimit = {
  name: 'new-addresses',
  maxCount: 300,
  windowMinutes: 60
}

export const WELCOME_MAILS_PER_RECIPIENT: RateLimit = {
  name: 'welcome-mails',
  maxCount: 3,
  windowMinutes: 24 * 60
}

export const DATA_EXPORTS_PER_USER: RateLimit = {
  name: 'own-data-exports',
  maxCount: 20,
  windowMinutes: 60
}
