import type { MemberFacility } from '../amenities/schemas'
import { getMonth, getMonthRange, prorateCents } from '../invoices/rules'
import { addDays } from '../time'
import type { BillingMethod, BillingPeriod, Membership, ScheduledChange } from './schemas'

/** A card or store membership pauses when its payment is this many days late. */
export const PAYMENT_GRACE_DAYS = 7

/** The plan, price and pause that apply from `startDate` until the next term starts. */
export type MembershipTerm = {
  startDate: string
  planId: string
  planName: string
  facilities: MemberFacility[]
  monthlyCents: number
  isPaused: boolean
}

/** The stored facts of a membership. Its state on any date is derived from them. */
export type MembershipTimeline = {
  billing: BillingMethod
  startDate: string | null
  endDate: string | null
  closedAt: string | null
  /** The last paid day. Null for company billing and before the first payment. */
  paidThrough: string | null
  /** Ordered by `startDate`. Every term but the first starts on the first of a month. */
  terms: [MembershipTerm, ...MembershipTerm[]]
}

export function getLastDayOfMonth(date: string): string {
  return getMonthRange(getMonth(date)).endDate
}

export function getNextMonthStart(date: string): string {
  return addDays(getLastDayOfMonth(date), 1)
}

/** Returns the days from `periodStart` to the end of its month, priced by the day. */
export function getRestOfMonth(periodStart: string, monthlyCents: number): BillingPeriod {
  const month = getMonthRange(getMonth(periodStart))
  const amountCents = prorateCents(monthlyCents, { ...month, startDate: periodStart }, month)
  return { periodStart, periodEnd: month.endDate, amountCents }
}

export function getTerm({ terms }: MembershipTimeline, date: string): MembershipTerm {
  return terms.filter((term) => term.startDate <= date).at(-1) ?? terms[0]
}

/** Returns the first day that is neither paid nor paused on request. It can be in the future. */
export function getFirstUnpaidDate(timeline: MembershipTimeline): string | null {
  if (!timeline.paidThrough) return null
  const date = addDays(timeline.paidThrough, 1)
  if (!getTerm(timeline, date).isPaused) return date
  return timeline.terms.find((term) => term.startDate > date && !term.isPaused)?.startDate ?? null
}

/** Returns the day on which the membership pauses unless another payment arrives. */
export function getLapseDate(timeline: MembershipTimeline): string | null {
  const firstUnpaidDate = getFirstUnpaidDate(timeline)
  return firstUnpaidDate && addDays(firstUnpaidDate, PAYMENT_GRACE_DAYS)
}

export function getMembershipState(
  timeline: MembershipTimeline,
  date: string
): Pick<Membership, 'status' | 'pauseReason'> {
  const { startDate, endDate, closedAt } = timeline
  if (closedAt || (endDate && endDate < date)) return { status: 'ended', pauseReason: null }
  if (!startDate) return { status: 'pending', pauseReason: null }
  if (getTerm(timeline, date).isPaused) return { status: 'paused', pauseReason: 'requested' }
  const lapseDate = getLapseDate(timeline)
  if (lapseDate && lapseDate <= date) return { status: 'paused', pauseReason: 'unpaid' }
  return { status: 'active', pauseReason: null }
}

export function getScheduledChange(
  timeline: MembershipTimeline,
  today: string
): ScheduledChange | null {
  const { status } = getMembershipState(timeline, today)
  if (status === 'pending' || status === 'ended') return null
  const effectiveDate = getNextMonthStart(today)
  const currentTerm = getTerm(timeline, today)
  const nextTerm = getTerm(timeline, effectiveDate)
  const change = { effectiveDate, planName: nextTerm.planName, monthlyCents: nextTerm.monthlyCents }
  if (timeline.endDate) return { ...change, type: 'end' }
  if (nextTerm === currentTerm) return null
  if (nextTerm.isPaused) return { ...change, type: 'pause' }
  return { ...change, type: currentTerm.isPaused ? 'resume' : 'plan' }
}

/** Returns what a card member has to pay today. Unpaid earlier months do not accumulate. */
export function getPaymentDue(timeline: MembershipTimeline, today: string): BillingPeriod | null {
  const { status } = getMembershipState(timeline, today)
  const { isPaused, monthlyCents } = getTerm(timeline, today)
  if (timeline.billing !== 'card' || status === 'ended' || isPaused) return null
  const firstUnpaidDate = getFirstUnpaidDate(timeline)
  if (status === 'pending') return getRestOfMonth(today, monthlyCents)
  if (!firstUnpaidDate || firstUnpaidDate > today) return null
  const isCurrentMonth = getLastDayOfMonth(firstUnpaidDate) >= today
  return getRestOfMonth(isCurrentMonth ? firstUnpaidDate : today, monthlyCents)
}

/** Returns the days after `today` on which the state or the payment due can change, in order. */
export function listTransitionDates(timeline: MembershipTimeline, today: string): string[] {
  if (timeline.closedAt || !timeline.startDate) return []
  return [
    ...timeline.terms.map((term) => term.startDate),
    timeline.endDate && addDays(timeline.endDate, 1),
    getFirstUnpaidDate(timeline),
    getLapseDate(timeline)
  ]
    .filter((date): date is string => date !== null && date > today)
    .sort()
}

/** Returns the last day on which a membership that is active today stays so if nobody acts. */
export function getLastActiveDate(timeline: MembershipTimeline, today: string): string | null {
  const firstInactiveDate = listTransitionDates(timeline, today).find(
    (date) => getMembershipState(timeline, date).status !== 'active'
  )
  return firstInactiveDate ? addDays(firstInactiveDate, -1) : null
}
