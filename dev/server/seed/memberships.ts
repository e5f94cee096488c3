import { randomBytes } from 'node:crypto'

import { addMonths, getMonth } from '@oriel/contract/invoices/rules'
import type { MembershipChange } from '@oriel/contract/memberships/schemas'
import { toInstant } from '@oriel/contract/time'
import type { Context } from '@oriel/server/context'
import { getSingleRow } from '@oriel/server/db/queries'
import { payments } from '@oriel/server/db/schema/payments'
import {
  approveMembership,
  declineMembership
} from '@oriel/server/features/memberships/administration'
import { prepareCharge } from '@oriel/server/features/memberships/cardCharges'
import { setScheduledChange } from '@oriel/server/features/memberships/changes'
import { reviewMembershipsJob } from '@oriel/server/features/memberships/jobs'
import { joinPlan } from '@oriel/server/features/memberships/join'
import { membershipChargePayable } from '@oriel/server/features/memberships/membershipChargePayable'
import { getChargeDescription } from '@oriel/server/features/memberships/texts'
import { getTower } from '@oriel/server/features/tower/tower'
import type { Viewer } from '@oriel/server/lib/viewer'

import { STORE_PLANS } from '../standIns/storeProtocol'
import { TEST_LOGINS } from '../testLogins'
import type { Seed } from './seed'

const GYM = STORE_PLANS.gym.id
const GYM_AND_SPA = STORE_PLANS.gymAndSpa.id

type CompanyMember = [
  email: string,
  planId: string,
  joinedMonthsAgo: number,
  change?: [MembershipChange, monthsAgo: number]
]

const COMPANY_MEMBERS: CompanyMember[] = [
  [TEST_LOGINS.admin, GYM_AND_SPA, 10],
  [TEST_LOGINS.colleague, GYM, 4, [{ type: 'plan', planId: GYM_AND_SPA }, 0]],
  ['nadia@halden.example', GYM, 7, [{ type: 'pause' }, 1]],
  [TEST_LOGINS.otherAdmin, GYM, 9, [{ type: 'end' }, 2]],
  ['member@hartwig.example', GYM_AND_SPA, 3],
  ['admin@aster.example', GYM_AND_SPA, 6]
]

type CardMember = [email: string, planId: string, joinedMonthsAgo: number, paidMonthsAgo: number]

const CARD_MEMBERS: CardMember[] = [
  [TEST_LOGINS.otherMember, GYM_AND_SPA, 3, 0],
  ['member@lumen.example', GYM, 1, 1]
]

/** Returns a context in the given month. The current month's instant is never in the future. */
function getContextInMonth(seed: Seed, monthsAgo: number, day = '01'): Context {
  const date = `${addMonths(getMonth(seed.today), -monthsAgo)}-${day}`
  const instant = toInstant(date, '09:20', seed.timeZone)
  return seed.getContextAt(instant < seed.now ? instant : seed.now)
}

function getAdmin(seed: Seed, email: string): Viewer {
  return seed.getViewer(email.replace(/^[^@]+/, 'admin'))
}

async function seedCompanyMember(seed: Seed, member: CompanyMember): Promise<void> {
  const [email, planId, joinedMonthsAgo, change] = member
  const context = getContextInMonth(seed, joinedMonthsAgo, '12')
  const viewer = seed.getViewer(email)
  const { id } = await joinPlan(context, viewer, { planId, billing: 'invoice' })
  await approveMembership(context, getAdmin(seed, email), id)
  if (change) await setScheduledChange(getContextInMonth(seed, change[1]), viewer, id, change[0])
}

/** Records the payment that is due as captured, without the provider. */
async function recordCardPayment(context: Context, viewer: Viewer): Promise<void> {
  const charge = await prepareCharge(context, viewer)
  const { defaultVatBasisPoints } = await getTower(context)
  const rows = await context.database
    .insert(payments)
    .values({
      membershipChargeId: charge.id,
      method: 'card',
      status: 'captured',
      amountCents: charge.amountCents,
      description: getChargeDescription(charge, defaultVatBasisPoints, viewer.locale),
      reference: `pay_${randomBytes(13).toString('hex')}`,
      cardLast4: '4242',
      createdBy: viewer.userId,
      at: context.clock.now()
    })
    .returning()
  await membershipChargePayable.applyPayment(context, charge.id, getSingleRow(rows))
}

async function seedCardMember(seed: Seed, member: CardMember): Promise<void> {
  const [email, planId, joinedMonthsAgo, paidMonthsAgo] = member
  const context = getContextInMonth(seed, joinedMonthsAgo, '18')
  const viewer = seed.getViewer(email)
  await joinPlan(context, viewer, { planId, billing: 'card' })
  await recordCardPayment(context, viewer)
  for (let monthsAgo = joinedMonthsAgo - 1; monthsAgo >= paidMonthsAgo; monthsAgo--) {
    await recordCardPayment(getContextInMonth(seed, monthsAgo), viewer)
  }
}

async function seedPendingMemberships(seed: Seed): Promise<void> {
  const input = { planId: GYM_AND_SPA, billing: 'invoice' } as const
  const lastMonth = getContextInMonth(seed, 1, '21')
  const declinedEmail = 'member@orbis.example'
  const { id } = await joinPlan(lastMonth, seed.getViewer(declinedEmail), input)
  await declineMembership(
    lastMonth,
    getAdmin(seed, declinedEmail),
    id,
    'We cover the Gym plan only.'
  )
  const recently = seed.getContextAt(seed.getPastInstant(95))
  await joinPlan(recently, seed.getViewer('viktor@halden.example'), input)
}

export async function seedMemberships(seed: Seed): Promise<void> {
  for (const member of COMPANY_MEMBERS) await seedCompanyMember(seed, member)
  for (const member of CARD_MEMBERS) await seedCardMember(seed, member)
  await seedPendingMemberships(seed)
  await reviewMembershipsJob.run(getContextInMonth(seed, 0), {})
}
