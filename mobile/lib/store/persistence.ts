import type { KeyValueStorage } from '../services'
import type { OutboxEntry } from './outboxSlice'
import type { AppState, AppStore } from './store'

// Storage format 1. A change to a key or to a stored shape needs a new version and a migration.
const PREFIX = 'oriel.v1.'
const SESSION_KEY = `${PREFIX}session`
const PREFERENCES_KEY = `${PREFIX}preferences`
const USER_PREFIX = `${PREFIX}user.`

export function getUserKeyPrefix(ownerId: string | null): string {
  return `${USER_PREFIX}${ownerId}.`
}

// Each draft and outbox entry has its own key, so that browser tabs do not overwrite each other's.
function toRecords({ session, preferences, drafts, outbox }: AppState): Map<string, unknown> {
  const prefix = getUserKeyPrefix(session.ownerId)
  const records = new Map<string, unknown>()
  if (session.ownerId) {
    for (const entry of outbox) records.set(`${prefix}outbox.${entry.frame.clientId}`, entry)
    for (const [key, draft] of Object.entries(drafts)) records.set(`${prefix}draft.${key}`, draft)
  }
  return records.set(SESSION_KEY, session).set(PREFERENCES_KEY, preferences)
}

async function readRecord<Value>(
  storage: KeyValueStorage,
  key: string
): Promise<Value | undefined> {
  const json = await storage.getItem(key)
  return json === null ? undefined : (JSON.parse(json) as Value)
}

async function readRecords<Value>(
  storage: KeyValueStorage,
  prefix: string
): Promise<Record<string, Value>> {
  const records: Record<string, Value> = {}
  for (const key of await storage.getAllKeys()) {
    const value = key.startsWith(prefix) ? await readRecord<Value>(storage, key) : undefined
    if (value !== undefined) records[key.slice(prefix.length)] = value
  }
  return records
}

export async function loadState(storage: KeyValueStorage): Promise<Partial<AppState>> {
  const session = await readRecord<AppState['session']>(storage, SESSION_KEY)
  const prefix = getUserKeyPrefix(session?.ownerId ?? null)
  const outbox = Object.values(await readRecords<OutboxEntry>(storage, `${prefix}outbox.`))
  return {
    session,
    preferences: await readRecord(storage, PREFERENCES_KEY),
    drafts: await readRecords(storage, `${prefix}draft.`),
    outbox: outbox.sort((a, b) => a.position - b.position)
  }
}

/** Writes each changed record to `storage`. Returns a function that stops doing so. */
export function persistState(
  store: AppStore,
  storage: KeyValueStorage,
  onError: (error: unknown) => void
): () => void {
  let previous = toRecords(store.getState())
  return store.subscribe(() => {
    const current = toRecords(store.getState())
    for (const [key, value] of current) {
      if (previous.get(key) !== value) storage.setItem(key, JSON.stringify(value)).catch(onError)
    }
    for (const key of previous.keys()) {
      if (!current.has(key)) storage.removeItem(key).catch(onError)
    }
    previous = current
  })
}

export async function removeOtherUsersRecords(
  storage: KeyValueStorage,
  ownerId: string | null
): Promise<void> {
  for (const key of await storage.getAllKeys()) {
    const isOtherUsers = key.startsWith(USER_PREFIX) && !key.startsWith(getUserKeyPrefix(ownerId))
    if (isOtherUsers) await storage.removeItem(key)
  }
}
