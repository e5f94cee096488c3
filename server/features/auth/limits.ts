import type { RateLimit } from '../../lib/rateLimit'

// The per-address limits are reset by a successful sign-in, and by nothing else: a new code does
// not restore the attempts that were used on the previous one.
export const CODES_PER_ADDRESS: RateLimit = { name: 'codes', maxCount: 5, windowMinutes: 15 }
export const ATTEMPTS_PER_ADDRESS: RateLimit = { name: 'attempts', maxCount: 15, windowMinutes: 60 }

// The per-client limits are sized for 4,000 people who sign in behind one IP address.
export const CODES_PER_CLIENT: RateLimit = {
  name: 'client-codes',
  maxCount: 6000,
  windowMinutes: 15
}
export const FAILURES_PER_CLIENT: RateLimit = {
  name: 'client-failures',
  maxCount: 1000,
  windowMinutes: 15
}
export const CHALLENGES_PER_CLIENT: RateLimit = {
  name: 'client-passkey-challenges',
  maxCount: 6000,
  windowMinutes: 15
}
