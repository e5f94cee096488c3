import { authRoutes } from '@oriel/contract/auth/routes'
import type { Device } from '@oriel/contract/auth/schemas'
import { useEffect } from 'react'

import { type ListQuery, type RouteMutation, useRouteList, useRouteMutation } from './api'
import { useRuntime } from './runtime'

const DEVICE_ROUTES = [authRoutes.listDevices]

export function useDevices(): ListQuery<Device> {
  const { cache } = useRuntime()
  // No event reports another device's activity, so the list is refetched whenever it is opened.
  useEffect(() => void cache.invalidateRoutes(DEVICE_ROUTES), [cache])
  return useRouteList(authRoutes.listDevices, {})
}

export function useSignOutDevice(
  onSuccess: () => void
): RouteMutation<typeof authRoutes.signOutDevice> {
  return useRouteMutation(authRoutes.signOutDevice, { onSuccess, invalidates: DEVICE_ROUTES })
}

export function useSignOutOtherDevices(
  onSuccess: () => void
): RouteMutation<typeof authRoutes.signOutOtherDevices> {
  return useRouteMutation(authRoutes.signOutOtherDevices, { onSuccess, invalidates: DEVICE_ROUTES })
}
