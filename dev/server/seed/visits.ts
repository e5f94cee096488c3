import { addDays, addMinutes, getLocalDate, getLocalTime, toInstant } from '@oriel/contract/time'
import { getDefaultWindowEnd } from '@oriel/contract/visits/rules'
import { checkInVisit, checkOutVisit } from '@oriel/server/features/visits/arrivals'
import { cancelVisit } from '@oriel/server/features/visits/cancelVisit'
import { createVisitGroup } from '@oriel/server/features/visits/createVisits'

import { TEST_LOGINS } from '../testLogins'
import { MINUTES_PER_DAY, type Seed } from './seed'

type DemoInvitation = {
  host: string
  names: string[]
  company: string
  plate?: string
  /** Minutes from now, kept within today, or a day offset with a time. */
  start: number | [dayOffset: number, time: string]
  outcome?: 'arrived' | 'checked_out' | 'cancelled'
}

const { member, admin, colleague, otherMember, otherAdmin } = TEST_LOGINS

// prettier-ignore
const DEMO_INVITATIONS: DemoInvitation[] = [
  { host: member, names: ['Sofia Brandt'], company: 'Northgate Audit', plate: 'NBX 204', start: 45 },
  { host: member, names: ['Marco Bellini'], company: 'Studio Bellini', start: -30, outcome: 'arrived' },
  { host: member, names: ['Amelie Fuchs', 'Rohan Mehta', 'Tove Nyberg'], company: 'Alder Bank', start: [1, '10:00'] },
  { host: member, names: ['Chloé Martin'], company: 'Lyon Conseil', start: [4, '15:00'], outcome: 'cancelled' },
  { host: member, names: ['Henrik Dahl'], company: 'Dahl Logistics', plate: 'HH DL 88', start: [-2, '11:00'], outcome: 'checked_out' },
  { host: member, names: ['Yasmin Farouk'], company: 'Atlas Search', start: [-6, '09:30'], outcome: 'checked_out' },
  { host: member, names: ['Peter Lang'], company: 'Lang & Söhne', start: [-9, '16:00'] },
  { host: admin, names: ['Beatriz Campos'], company: 'Iberia Ventures', start: 180 },
  { host: admin, names: ['William Hart'], company: 'Hart Advisory', start: [-3, '14:00'], outcome: 'checked_out' },
  { host: colleague, names: ['Kenji Mori'], company: 'Mori Design', start: [2, '13:30'] },
  { host: otherMember, names: ['Olivia Grant'], company: 'Brightline Media', start: 90 },
  { host: otherAdmin, names: ['Jakub Nowak'], company: 'Klima Service', plate: 'F KS 310', start: -90, outcome: 'arrived' },
  { host: 'admin@hartwig.example', names: ['Dr. Annegret Schulze-Wittgenstein'], company: 'Rhein-Main Treuhand', start: -60, outcome: 'arrived' },
  { host: 'admin@aster.example', names: ['Samuel Adeyemi'], company: 'Crown Couriers', start: -120, outcome: 'checked_out' },
  { host: 'member@orbis.example', names: ['Ingrid Solberg'], company: 'Port of Bergen', start: 300 }
]

function getStartInstant(seed: Seed, start: DemoInvitation['start']): string {
  const { now, today, timeZone } = seed
  if (typeof start !== 'number') return toInstant(addDays(today, start[0]), start[1], timeZone)
  const shifted = addMinutes(now, start)
  const instant = getLocalDate(shifted, timeZone) === today ? shifted : now
  return addMinutes(instant, -(new Date(instant).getUTCMinutes() % 15))
}

async function seedInvitation(seed: Seed, invitation: DemoInvitation): Promise<void> {
  const { names, company, plate = null, outcome } = invitation
  const host = seed.getViewer(invitation.host)
  const reception = seed.getViewer(TEST_LOGINS.reception)
  const start = getStartInstant(seed, invitation.start)
  const windowStart = getLocalTime(start, seed.timeZone)

  /** The clock is never set to a future instant. */
  function getContextAfterStart(minutes: number): Seed['context'] {
    const instant = addMinutes(start, minutes)
    return seed.getContextAt(instant < seed.now ? instant : seed.now)
  }

  const visits = await createVisitGroup(getContextAfterStart(-5 * MINUTES_PER_DAY), host, {
    date: getLocalDate(start, seed.timeZone),
    windowStart,
    windowEnd: getDefaultWindowEnd(windowStart),
    visitors: names.map((visitorName) => ({
      visitorName,
      visitorCompany: company,
      visitorEmail: null,
      plate
    }))
  })
  for (const { id } of visits) {
    if (outcome === 'cancelled') await cancelVisit(seed.context, host, id)
    else if (outcome) await checkInVisit(getContextAfterStart(4), reception, id)
    if (outcome === 'checked_out') await checkOutVisit(getContextAfterStart(82), reception, id)
  }
}

export async function seedVisits(seed: Seed): Promise<void> {
  for (const invitation of DEMO_INVITATIONS) await seedInvitation(seed, invitation)
}
