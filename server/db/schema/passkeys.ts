import { boolean, bigint, index, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core'

import { instant, primaryId } from '../columns'
import { users } from './people'

/** Follows the schema of Better Auth's passkey plugin, and adds `lastUsedAt`. */
export const passkeys = pgTable(
  'passkeys',
  {
    id: primaryId(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    name: text(),
    credentialID: text('credential_id').notNull().unique(),
    publicKey: text().notNull(),
    // WebAuthn's counter is an unsigned 32-bit integer, which exceeds `integer`.
    counter: bigint({ mode: 'number' }).notNull(),
    deviceType: text().notNull(),
    backedUp: boolean().notNull(),
    transports: text(),
    aaguid: text(),
    createdAt: timestamp({ withTimezone: true }).notNull(),
    lastUsedAt: instant()
  },
  (table) => [index('passkeys_by_user').on(table.userId)]
)

/** Users who have added a passkey at some time, or declined to. */
export const answeredPasskeyOffers = pgTable('answered_passkey_offers', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id)
})
