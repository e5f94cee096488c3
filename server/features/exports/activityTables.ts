import { dateSchema, idSchema, instantSchema, timeSchema } from '@oriel/contract/fields'
import { addDays, getMinutesBetween, toInstant } from '@oriel/contract/time'
import { getVisitStatus } from '@oriel/contract/visits/rules'
import { and, eq, gte, lt, lte, type SQL } from 'drizzle-orm'
import { alias, type PgColumn } from 'drizzle-orm/pg-core'
import { z } from 'zod'

import type { Context } from '../../context'
import { createKeyset } from '../../db/pagination'
import { units } from '../../db/schema/office'
import { companies, users } from '../../db/schema/people'
import { serviceRequests } from '../../db/schema/requests'
import { bookings, rooms } from '../../db/schema/rooms'
import { visits } from '../../db/schema/visits'
import { getRequestAccessFilter } from '../requests/access'
import { getBookingAccessFilter } from '../rooms/access'
import { getVisitAccessFilter } from '../visits/access'
import { createExportTable, type ExportScope, type ExportTable } from './exportTable'

const assignees = alias(users, 'assignees')

/** Formats as `YYYY-MM-DD HH:MM`, which is the Swedish locale's short format. */
function createTimeFormatter(timeZone: string): (instant: string | null) => string | null {
  // One Intl formatter per export is much faster than a Temporal conversion per cell.
  const format = new Intl.DateTimeFormat('sv', { timeZone, dateStyle: 'short', timeStyle: 'short' })
  return (instant) => instant && format.format(new Date(instant))
}

function formatBoolean(value: boolean): string {
  return value ? 'yes' : 'no'
}

function getRangeFilter(column: PgColumn, { from, to, timeZone }: ExportScope): SQL | undefined {
  return and(
    from ? gte(column, toInstant(from, '00:00', timeZone)) : undefined,
    to ? lt(column, toInstant(addDays(to, 1), '00:00', timeZone)) : undefined
  )
}

export function createRequestTable({ database }: Context, scope: ExportScope): ExportTable {
  const formatTime = createTimeFormatter(scope.timeZone)
  const filter = and(
    getRequestAccessFilter(scope.viewer),
    getRangeFilter(serviceRequests.createdAt, scope)
  )
  return createExportTable(
    async (query) => {
      const keyset = createKeyset(query, 'asc', [
        [serviceRequests.createdAt, instantSchema],
        [serviceRequests.number, z.int()]
      ])
      const rows = await database
        .select({
          request: serviceRequests,
          companyName: companies.name,
          ownerName: users.name,
          assigneeName: assignees.name,
          unitNumber: units.unitNumber
        })
        .from(serviceRequests)
        .innerJoin(companies, eq(companies.id, serviceRequests.companyId))
        .innerJoin(users, eq(users.id, serviceRequests.createdBy))
        .leftJoin(assignees, eq(assignees.id, serviceRequests.assigneeId))
        .leftJoin(units, eq(units.id, serviceRequests.unitId))
        .where(and(filter, keyset.filter))
        .orderBy(...keyset.orderBy)
        .limit(keyset.limit)
      return keyset.toPage(rows, ({ request }) => [request.createdAt, request.number])
    },
    {
      Number: ({ request }) => request.number,
      Submitted: ({ request }) => formatTime(request.createdAt),
      Type: ({ request }) => request.type,
      Title: ({ request }) => request.title,
      Details: ({ request }) => request.details,
      Company: (row) => row.companyName,
      Unit: (row) => row.unitNumber,
      'Requested by': (row) => row.ownerName,
      Urgent: ({ request }) => formatBoolean(request.isUrgent),
      'Preferred time': ({ request }) => formatTime(request.preferredAt),
      Passengers: ({ request }) => request.passengers,
      Destination: ({ request }) => request.destination,
      Bay: ({ request }) => request.bay,
      Status: ({ request }) => request.status,
      Assignee: (row) => row.assigneeName,
      Closed: ({ request }) => formatTime(request.closedAt),
      Rating: ({ request }) => request.rating
    }
  )
}

export function createBookingTable({ database }: Context, scope: ExportScope): ExportTable {
  const formatTime = createTimeFormatter(scope.timeZone)
  const filter = and(getBookingAccessFilter(scope.viewer), getRangeFilter(bookings.start, scope))
  return createExportTable(
    async (query) => {
      const keyset = createKeyset(query, 'asc', [
        [bookings.start, instantSchema],
        [bookings.id, idSchema]
      ])
      const rows = await database
        .select({
          booking: bookings,
          roomName: rooms.name,
          companyName: companies.name,
          ownerName: users.name
        })
        .from(bookings)
        .innerJoin(rooms, eq(rooms.id, bookings.roomId))
        .innerJoin(companies, eq(companies.id, bookings.companyId))
        .innerJoin(users, eq(users.id, bookings.userId))
        .where(and(filter, keyset.filter))
        .orderBy(...keyset.orderBy)
        .limit(keyset.limit)
      return keyset.toPage(rows, ({ booking }) => [booking.start, booking.id])
    },
    {
      Room: (row) => row.roomName,
      Start: ({ booking }) => formatTime(booking.start),
      End: ({ booking }) => formatTime(booking.end),
      Minutes: ({ booking }) => getMinutesBetween(booking.start, booking.end),
      Title: ({ booking }) => booking.title,
      Company: (row) => row.companyName,
      'Booked by': (row) => row.ownerName,
      Attendees: ({ booking }) => booking.attendees,
      Status: ({ booking }) => booking.status,
      'Cancellation cause': ({ booking }) => booking.cancellationCause,
      'Cancellation reason': ({ booking }) => booking.cancellationReason,
      Created: ({ booking }) => formatTime(booking.createdAt)
    }
  )
}

/** Omits `passToken` and `passCode`, either of which admits its holder to the building. */
export function createVisitTable({ database }: Context, scope: ExportScope): ExportTable {
  const formatTime = createTimeFormatter(scope.timeZone)
  const filter = and(
    getVisitAccessFilter(scope.viewer),
    scope.from ? gte(visits.date, scope.from) : undefined,
    scope.to ? lte(visits.date, scope.to) : undefined
  )
  return createExportTable(
    async (query) => {
      const keyset = createKeyset(query, 'asc', [
        [visits.date, dateSchema],
        [visits.windowStart, timeSchema],
        [visits.id, idSchema]
      ])
      const rows = await database
        .select({ visit: visits, companyName: companies.name, hostName: users.name })
        .from(visits)
        .innerJoin(companies, eq(companies.id, visits.companyId))
        .innerJoin(users, eq(users.id, visits.hostId))
        .where(and(filter, keyset.filter))
        .orderBy(...keyset.orderBy)
        .limit(keyset.limit)
      return keyset.toPage(rows, ({ visit }) => [visit.date, visit.windowStart, visit.id])
    },
    {
      Date: ({ visit }) => visit.date,
      From: ({ visit }) => visit.windowStart,
      Until: ({ visit }) => visit.windowEnd,
      Visitor: ({ visit }) => visit.visitorName,
      'Visitor company': ({ visit }) => visit.visitorCompany,
      'Visitor e-mail': ({ visit }) => visit.visitorEmail,
      Plate: ({ visit }) => visit.plate,
      Company: (row) => row.companyName,
      Host: (row) => row.hostName,
      Status: ({ visit }) => getVisitStatus(visit, scope.today),
      'Walk-in': ({ visit }) => formatBoolean(visit.isWalkIn),
      Arrived: ({ visit }) => formatTime(visit.arrivedAt),
      'Checked out': ({ visit }) => formatTime(visit.checkedOutAt),
      'Details erased': ({ visit }) => formatBoolean(visit.erasedAt !== null)
    }
  )
}
