import type { Desk } from '../roles'
import { addMinutes, getMinutesBetween } from '../time'
import type { FieldErrors } from '../validation'
import type { RequestStatus, RequestType, ServiceRequest } from './schemas'

export const MIN_LEAD_MINUTES = 15

/** The time after which a request without `preferredAt` counts as late. */
const RESPONSE_TARGET_MINUTES = { urgent: 15, regular: 60 }

export const REQUEST_DESKS: Record<RequestType, Desk> = {
  reception: 'reception',
  maintenance: 'facilities',
  cleaning: 'facilities',
  parking: 'reception',
  transport: 'reception',
  delivery: 'reception'
}

export const STAFF_TARGET_STATUSES = ['accepted', 'in_progress', 'done', 'rejected'] as const
export type StaffTargetStatus = (typeof STAFF_TARGET_STATUSES)[number]

export type RequestActor = 'staff' | 'creator'

/** For each status: the statuses that can follow it, and the actor who may set each. */
const TRANSITIONS: Record<RequestStatus, Partial<Record<RequestStatus, RequestActor>>> = {
  submitted: { accepted: 'staff', rejected: 'staff', cancelled: 'creator' },
  accepted: { in_progress: 'staff', rejected: 'staff' },
  in_progress: { done: 'staff', rejected: 'staff' },
  done: {},
  cancelled: {},
  rejected: {}
}

export function canTransition(
  from: RequestStatus,
  to: RequestStatus,
  actor: RequestActor
): boolean {
  return TRANSITIONS[from][to] === actor
}

export function isOpenStatus(status: RequestStatus): boolean {
  return Object.keys(TRANSITIONS[status]).length > 0
}

/** Returns the statuses that lead from `status` to `done`, in order. Empty for a closed request. */
export function getRemainingStatuses(status: RequestStatus): StaffTargetStatus[] {
  const next = STAFF_TARGET_STATUSES.find(
    (target) => target !== 'rejected' && canTransition(status, target, 'staff')
  )
  return next ? [next, ...getRemainingStatuses(next)] : []
}

/** These types require `preferredAt`, `passengers`, and a `destination` or a `bay`. */
export function isVehicleType(type: RequestType): boolean {
  return type === 'parking' || type === 'transport'
}

export function canBeUrgent(type: RequestType): boolean {
  return type === 'maintenance'
}

export function validatePreferredTime(preferredAt: string | null, now: string): FieldErrors {
  const isTooSoon = preferredAt !== null && preferredAt < addMinutes(now, MIN_LEAD_MINUTES)
  return isTooSoon ? { preferredAt: `request_too_soon:${MIN_LEAD_MINUTES}` } : {}
}

/** Returns the whole minutes by which the start of work is overdue, or 0. */
export function getMinutesLate(
  request: Pick<ServiceRequest, 'status' | 'preferredAt' | 'createdAt' | 'isUrgent'>,
  now: string
): number {
  if (request.status !== 'submitted' && request.status !== 'accepted') return 0
  const targetMinutes = RESPONSE_TARGET_MINUTES[request.isUrgent ? 'urgent' : 'regular']
  const deadline = request.preferredAt ?? addMinutes(request.createdAt, targetMinutes)
  return Math.max(0, Math.floor(getMinutesBetween(deadline, now)))
}
