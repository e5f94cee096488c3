import { useAppNavigation } from '../navigation'
import { roomRoutes } from '@oriel/contract/rooms/routes'
import type { Booking, BookingFilter } from '@oriel/contract/rooms/schemas'
import { getWeekStart } from '@oriel/contract/rooms/slots'
import type { Route } from '@oriel/contract/route'
import type { QueryKey, UseMutationResult } from '@tanstack/react-query'
import { useEffect } from 'react'
import { distinctUntilChanged, map, skip } from 'rxjs'

import { getRouteKey } from '@/lib/query/RouteCache'

import {
  type FileExport,
  type ListQuery,
  type PagedQuery,
  type RouteMutation,
  type RouteMutationCallbacks,
  type RouteQuery,
  useFileExport,
  useRouteList,
  useRouteMutation,
  useRoutePages,
  useRouteQuery
} from '../api'
import { useNow, useRuntime } from '../runtime'

const NEXT_BOOKING_COUNT = 10
// Bookings end on a half hour in tower time, which is a quarter hour in UTC in every time zone.
const QUARTER_HOUR_MS = 15 * 60_000

/** No event announces that a booking has ended, so this refetches `route` whenever one can have. */
function useRefetchOnBookingEnd(route: Route): void {
  const { clock, cache } = useRuntime()
  useEffect(() => {
    const subscription = clock.now$
      .pipe(
        map((now) => Math.floor(Date.parse(now) / QUARTER_HOUR_MS)),
        distinctUntilChanged(),
        skip(1)
      )
      .subscribe(() => void cache.invalidateRoutes([route]))
    return () => subscription.unsubscribe()
  }, [clock, cache, route])
}

export function useBookings(query: BookingFilter): PagedQuery<Booking> {
  useRefetchOnBookingEnd(roomRoutes.listBookings)
  return useRoutePages(roomRoutes.listBookings, { query })
}

/** The user's first few upcoming bookings. One that ends drops out at once, also offline. */
export function useNextBookings(
  userId: string
): Pick<ListQuery<Booking>, 'data' | 'dataUpdatedAt' | 'error' | 'refetch'> {
  const now = useNow()
  const { data, dataUpdatedAt, error, refetch } = useRouteList(roomRoutes.listBookings, {
    query: { period: 'upcoming', userId, limit: NEXT_BOOKING_COUNT }
  })
  return { data: data?.filter(({ end }) => end > now), dataUpdatedAt, error, refetch }
}

export function useBooking(id: string): RouteQuery<typeof roomRoutes.getBooking> {
  return useRouteQuery(roomRoutes.getBooking, { params: { id } })
}

function getBookingKey({ id }: Booking): QueryKey {
  return getRouteKey(roomRoutes.getBooking, { params: { id } })
}

export function useOpenBooking(): (booking: Booking) => void {
  const navigation = useAppNavigation()
  const { cache } = useRuntime()
  return (booking) => {
    cache.prime(getBookingKey(booking), booking)
    navigation.navigate('Booking', { bookingId: booking.id })
  }
}

export function useBookingQuota(date: string): RouteQuery<typeof roomRoutes.getBookingQuota> {
  useRefetchOnBookingEnd(roomRoutes.getBookingQuota)
  return useRouteQuery(roomRoutes.getBookingQuota, { query: { date: getWeekStart(date) } })
}

const BOOKING_QUERY_ROUTES = [
  roomRoutes.listBookings,
  roomRoutes.getBooking,
  roomRoutes.getBookingQuota,
  roomRoutes.listScheduleBlocks
]

export function useCreateBooking(
  callbacks: RouteMutationCallbacks<typeof roomRoutes.createBooking>
): RouteMutation<typeof roomRoutes.createBooking> {
  const { cache } = useRuntime()
  return useRouteMutation(roomRoutes.createBooking, {
    invalidates: BOOKING_QUERY_ROUTES,
    onSuccess(booking, input) {
      cache.prime(getBookingKey(booking), booking)
      callbacks.onSuccess?.(booking, input)
    },
    onError(error) {
      // A refusal means that the cached schedule or quota was out of date.
      void cache.invalidateRoutes(BOOKING_QUERY_ROUTES)
      return callbacks.onError?.(error) ?? false
    }
  })
}

export function useCancelBooking(
  callbacks: RouteMutationCallbacks<typeof roomRoutes.cancelBooking>
): RouteMutation<typeof roomRoutes.cancelBooking> {
  return useRouteMutation(roomRoutes.cancelBooking, {
    ...callbacks,
    invalidates: BOOKING_QUERY_ROUTES
  })
}

export function useCalendarExport(): UseMutationResult<
  void,
  Error,
  FileExport<typeof roomRoutes.getBookingCalendarFile>
> {
  return useFileExport(roomRoutes.getBookingCalendarFile)
}
