import { z } from 'zod'

import { textSchema } from '../fields'
import type { AccessZone } from '../office/schemas'
import { dailyHoursSchema, weeklyHoursSchema } from '../openingHours'

/** The amenities that a membership plan can include. */
export const MEMBER_FACILITIES = ['gym', 'sauna', 'steam_bath'] as const
export const memberFacilitySchema = z.enum(MEMBER_FACILITIES)
export type MemberFacility = z.infer<typeof memberFacilitySchema>

export const AMENITY_KINDS = [
  ...MEMBER_FACILITIES,
  'rooftop_garden',
  'business_lounge',
  'lower_level'
] as const
export const amenityKindSchema = z.enum(AMENITY_KINDS)
export type AmenityKind = z.infer<typeof amenityKindSchema>

/** The other amenities come with the lease, through the access rule of their zone. */
export const AMENITY_ZONES: Record<Exclude<AmenityKind, MemberFacility>, AccessZone> = {
  rooftop_garden: 'rooftop',
  business_lounge: 'lounge',
  lower_level: 'lower_level'
}

export function isMemberFacility(kind: AmenityKind): kind is MemberFacility {
  return !(kind in AMENITY_ZONES)
}

export const AMENITY_LEVEL_RANGE = { min: -5, max: 200 }

export const amenityInputSchema = z.object({
  /** 0 is the ground floor, and basement levels are negative. */
  level: z.int().min(AMENITY_LEVEL_RANGE.min).max(AMENITY_LEVEL_RANGE.max),
  /** If empty, the app shows its standard description in the reader's language. */
  description: textSchema(600).default(''),
  hours: weeklyHoursSchema,
  isOffered: z.boolean().default(true)
})
export type AmenityInput = z.output<typeof amenityInputSchema>

export const amenitySchema = z.object({
  id: z.string(),
  kind: amenityKindSchema,
  level: z.int(),
  description: z.string(),
  hours: weeklyHoursSchema,
  isOffered: z.boolean(),
  /** Null for staff. */
  hasAccess: z.boolean().nullable(),
  /** The hours of the tenant's access rule, for an amenity that comes with the lease. */
  accessHours: dailyHoursSchema.nullable()
})
export type Amenity = z.infer<typeof amenitySchema>
