import { customType, uuid } from 'drizzle-orm/pg-core'

/** `timestamptz`, read and written as the contract's ISO string in UTC. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp (3) with time zone',
  fromDriver: (value) => new Date(value).toISOString()
})

/** `time`, read and written as the contract's `HH:MM`. */
export const timeOfDay = customType<{ data: string; driverData: string }>({
  dataType: () => 'time',
  fromDriver: (value) => value.slice(0, 5)
})

export const bytes = customType<{ data: Buffer }>({ dataType: () => 'bytea' })

export const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' })

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Drizzle infers the column type.
export function primaryId() {
  return uuid().primaryKey().defaultRandom()
}
