import { AMENITY_KINDS } from '@oriel/contract/amenities/schemas'
import type { WeeklyHours } from '@oriel/contract/openingHours'
import { boolean, integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core'

import { primaryId } from '../columns'

/** A migration inserts one row per kind. None is offered until management sets it up. */
export const amenities = pgTable('amenities', {
  id: primaryId(),
  kind: text({ enum: AMENITY_KINDS }).notNull().unique(),
  level: integer().notNull().default(0),
  description: text().notNull().default(''),
  hours: jsonb()
    .$type<WeeklyHours>()
    .notNull()
    .default({ opensAt: '07:00', closesAt: '21:00', weekdays: [1, 2, 3, 4, 5] }),
  isOffered: boolean().notNull().default(false)
})
