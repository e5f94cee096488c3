import { requestInputSchema } from '@oriel/contract/requests/inputs'
import { REQUEST_DESKS } from '@oriel/contract/requests/rules'
import { createRequest } from '@oriel/server/features/requests/createRequest'
import {
  addRequestNote,
  cancelRequest,
  rateRequest,
  setRequestStatus
} from '@oriel/server/features/requests/workflow'

import { TEST_LOGINS } from '../testLogins'
import { DEMO_REQUESTS, type DemoRequest } from './requestsData'
import type { Seed } from './seed'

const QUARTER_HOUR_MS = 15 * 60_000

function roundToQuarterHour(instant: string): string {
  return new Date(Math.round(Date.parse(instant) / QUARTER_HOUR_MS) * QUARTER_HOUR_MS).toISOString()
}

async function seedRequest(seed: Seed, demo: DemoRequest): Promise<void> {
  const tenant = seed.getViewer(demo.email)
  const staff = seed.getViewer(demo.staffEmail ?? TEST_LOGINS[REQUEST_DESKS[demo.type]])
  const getInstant = (minutesAfter: number): string =>
    seed.getPastInstant(demo.minutesAgo - minutesAfter)
  const input = requestInputSchema.parse({
    ...demo,
    preferredAt: demo.leadMinutes && roundToQuarterHour(getInstant(demo.leadMinutes)),
    unitId: demo.unitNumber && seed.getUnitId(demo.unitNumber)
  })
  const { id } = await createRequest(seed.getContextAt(getInstant(0)), tenant, input)

  for (const [action, minutesAfter, note = ''] of demo.steps ?? []) {
    const context = seed.getContextAt(getInstant(minutesAfter))
    if (action === 'cancelled') {
      await cancelRequest(context, tenant, id)
    } else if (action === 'note' || action === 'staff_note') {
      await addRequestNote(context, staff, id, {
        note,
        photoId: null,
        isStaffOnly: action === 'staff_note'
      })
    } else {
      await setRequestStatus(context, staff, id, { status: action, note, photoId: null })
    }
  }
  if (demo.rating) await rateRequest(seed.context, tenant, id, demo.rating)
}

export async function seedRequests(seed: Seed): Promise<void> {
  const oldestFirst = DEMO_REQUESTS.toSorted(
    (first, second) => second.minutesAgo - first.minutesAgo
  )
  for (const demo of oldestFirst) await seedRequest(seed, demo)
}
