import { getRandomBytes } from 'expo-crypto'
import { v4 } from 'uuid'

/** Returns a UUID. `crypto.randomUUID` is missing on a page that is served over plain HTTP. */
export function createId(): string {
  return v4({ random: getRandomBytes(16) })
}
