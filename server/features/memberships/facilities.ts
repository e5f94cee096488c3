import type { MemberFacility } from '@oriel/contract/amenities/schemas'
import { ApiError } from '@oriel/contract/errors'
import {
  GYM_PASS_PREFIX,
  membershipErrors,
  type PassHolder
} from '@oriel/contract/memberships/schemas'
import { getOpeningPeriod, type WeeklyHours } from '@oriel/contract/openingHours'
import { and, eq, isNull } from 'drizzle-orm'

import type { Context } from '../../context'
import { amenities } from '../../db/schema/amenities'
import { memberships } from '../../db/schema/memberships'
import { getTower } from '../tower/tower'
import { listRecords } from './records'

type Facility = { id: string; kind: MemberFacility; hours: WeeklyHours }

async function listOfferedFacilities(
  { database }: Context,
  kinds: MemberFacility[]
): Promise<Facility[]> {
  const rows = await database.select().from(amenities).where(eq(amenities.isOffered, true))
  return kinds.flatMap((kind) => {
    const row = rows.find((amenity) => amenity.kind === kind)
    return row ? [{ id: row.id, kind, hours: row.hours }] : []
  })
}

/** Returns the facilities that the user's membership opens today. Empty unless it is active. */
export async function listMemberFacilities(context: Context, userId: string): Promise<Facility[]> {
  const [record] = await listRecords(
    context,
    and(eq(memberships.userId, userId), isNull(memberships.closedAt))
  )
  return record?.status === 'active' ? listOfferedFacilities(context, record.facilities) : []
}

export async function scanGymPass(context: Context, code: string): Promise<PassHolder> {
  const [record] = code.startsWith(GYM_PASS_PREFIX)
    ? await listRecords(context, eq(memberships.passToken, code.slice(GYM_PASS_PREFIX.length)))
    : []
  if (!record) throw new ApiError(membershipErrors.gym_pass_unknown)

  const { userName, companyName, planName, status } = record
  const details: PassHolder = { userName, companyName, planName, status, openFacilities: [] }
  if (status !== 'active') throw new ApiError(membershipErrors.membership_not_active, { details })

  const { timeZone } = await getTower(context)
  const openFacilities = (await listOfferedFacilities(context, record.facilities))
    .filter(({ hours }) => getOpeningPeriod(hours, context.clock.now(), timeZone).isOpen)
    .map(({ kind }) => kind)
  if (openFacilities.length === 0) {
    throw new ApiError(membershipErrors.facilities_closed, { details })
  }
  return { ...details, openFacilities }
}
