import { randomBytes, randomInt, randomUUID } from 'node:crypto'

import { assertNoFieldErrors, createFieldError } from '@oriel/contract/errors'
import { getLocalDate, getLocalTime } from '@oriel/contract/time'
import { PASS_CODE_ALPHABET, PASS_CODE_LENGTH } from '@oriel/contract/visits/passCodes'
import { validateArrivalWindow } from '@oriel/contract/visits/rules'
import type {
  Visit,
  VisitGroupInput,
  VisitInput,
  WalkInInput
} from '@oriel/contract/visits/schemas'
import { and, asc, eq, or } from 'drizzle-orm'

import { type Context, runInTransaction } from '../../context'
import { getRowOrNotFound, isCreateRetry } from '../../db/queries'
import { visits } from '../../db/schema/visits'
import type { Viewer } from '../../lib/viewer'
import { lockUserIfActive } from '../people/people'
import { getTower, getTowerDate } from '../tower/tower'
import { getVisitAccessFilter } from './access'
import { enqueuePassMail } from './passMail'
import { getArrivalText, getHostAssignmentText } from './texts'
import { notifyVisitOwners, recordVisitChange } from './visitChanges'
import { getVisit, selectVisits } from './visitRows'

type NewVisit = Omit<typeof visits.$inferInsert, 'passToken' | 'passCode'>

const PASS_TOKEN_BYTES = 16

function createPassSecrets(): Pick<Visit, 'passToken' | 'passCode'> {
  const characters = Array.from({ length: PASS_CODE_LENGTH }, () =>
    PASS_CODE_ALPHABET.charAt(randomInt(PASS_CODE_ALPHABET.length))
  )
  return { passToken: randomBytes(PASS_TOKEN_BYTES).toString('hex'), passCode: characters.join('') }
}

/** Draws new secrets if the pass code is already taken. */
async function insertVisit(context: Context, values: NewVisit): Promise<void> {
  const inserted = await context.database
    .insert(visits)
    .values({ ...values, ...createPassSecrets() })
    .onConflictDoNothing({ target: visits.passCode })
    .returning({ id: visits.id })
  if (inserted.length === 0) await insertVisit(context, values)
}

/** Throws unless `hostId` is an active tenant and, if `viewer` is a tenant, in the same company. */
async function getHostCompanyId(context: Context, viewer: Viewer, hostId: string): Promise<string> {
  const host = await lockUserIfActive(context, hostId)
  if (!host?.companyId || (viewer.role !== 'staff' && host.companyId !== viewer.companyId)) {
    throw createFieldError('hostId', 'unknown_host')
  }
  return host.companyId
}

function listInvitedVisits(context: Context, viewer: Viewer, firstId: string): Promise<Visit[]> {
  const isInGroup = or(eq(visits.id, firstId), eq(visits.groupId, firstId))
  return selectVisits(context, and(getVisitAccessFilter(viewer), isInGroup), {
    orderBy: [asc(visits.visitorName), asc(visits.id)]
  })
}

/** Returns the visits ordered by the visitor's name. */
export function createVisitGroup(
  context: Context,
  viewer: Viewer,
  input: VisitGroupInput
): Promise<Visit[]> {
  const { userId } = viewer
  const { id = randomUUID(), hostId = userId, visitors, ...arrivalWindow } = input
  return runInTransaction(context, async (context) => {
    if (await isCreateRetry(context.database, visits, { id, userId })) {
      return listInvitedVisits(context, viewer, id)
    }
    assertNoFieldErrors(validateArrivalWindow(arrivalWindow, await getTowerDate(context)))
    const sharedValues = {
      ...arrivalWindow,
      hostId,
      companyId: await getHostCompanyId(context, viewer, hostId),
      groupId: visitors.length > 1 ? id : null,
      createdBy: userId,
      createdAt: context.clock.now()
    }
    for (const [index, visitor] of visitors.entries()) {
      await insertVisit(context, {
        ...visitor,
        ...sharedValues,
        id: index === 0 ? id : randomUUID()
      })
    }
    const created = await listInvitedVisits(context, viewer, id)
    for (const visit of created) {
      await recordVisitChange(context, viewer, visit, { action: 'created' })
      await enqueuePassMail(context, viewer, visit)
      if (visit.id === id) {
        await notifyVisitOwners(
          context,
          viewer,
          visit,
          getHostAssignmentText(visit, created.length)
        )
      }
    }
    return created
  })
}

export async function createVisit(
  context: Context,
  viewer: Viewer,
  input: VisitInput
): Promise<Visit> {
  const { visitorName, visitorCompany, visitorEmail, plate, ...invitation } = input
  const visitors = [{ visitorName, visitorCompany, visitorEmail, plate }]
  return getRowOrNotFound(await createVisitGroup(context, viewer, { ...invitation, visitors }))
}

export function createWalkIn(context: Context, viewer: Viewer, input: WalkInInput): Promise<Visit> {
  const { userId } = viewer
  const id = input.id ?? randomUUID()
  return runInTransaction(context, async (context) => {
    if (await isCreateRetry(context.database, visits, { id, userId })) {
      return getVisit(context, viewer, id)
    }
    const now = context.clock.now()
    const { timeZone } = await getTower(context)
    const time = getLocalTime(now, timeZone)
    await insertVisit(context, {
      ...input,
      id,
      companyId: await getHostCompanyId(context, viewer, input.hostId),
      date: getLocalDate(now, timeZone),
      windowStart: time,
      windowEnd: time,
      status: 'arrived',
      isWalkIn: true,
      createdBy: userId,
      createdAt: now,
      arrivedAt: now
    })
    const visit = await getVisit(context, viewer, id)
    await recordVisitChange(context, viewer, visit, { action: 'created' })
    await notifyVisitOwners(context, viewer, visit, getArrivalText(visit))
    return visit
  })
}
