import { notificationRoutes } from '@oriel/contract/notifications/routes'
import { type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query'

import { notificationCenter, type PermissionStatus } from '@/lib/device/notificationCenter'

import { useAction } from './api'
import { useRuntime } from './runtime'

const PERMISSION_QUERY_KEY = ['notification-permission']
const HAS_REQUESTED_STORAGE_KEY = 'oriel.v1.hasRequestedPushPermission'

/** Read again at each return to the foreground, since the user can change it in the system settings. */
export function useNotificationPermission(): PermissionStatus | undefined {
  return useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: notificationCenter.getPermission,
    staleTime: 0,
    meta: { isPersisted: false }
  }).data
}

export function useRequestNotificationPermission(): UseMutationResult<void, Error, void> {
  const { cache, services } = useRuntime()
  return useAction(async () => {
    await notificationCenter.requestPermission()
    await services.storage.setItem(HAS_REQUESTED_STORAGE_KEY, 'true')
    await cache.invalidate(PERMISSION_QUERY_KEY)
  })
}

/**
 * Returns a function to call when the user starts to wait for an answer. Its first call on a phone
 * shows the system's permission dialog.
 */
export function useRequestPushPermissionOnce(): () => void {
  const { storage } = useRuntime().services
  const permissionRequest = useRequestNotificationPermission()
  const { mutate } = useAction(async () => {
    if (!notificationCenter.pushPlatform) return
    if (await storage.getItem(HAS_REQUESTED_STORAGE_KEY)) return
    if ((await notificationCenter.getPermission()) === 'prompt') permissionRequest.mutate()
  })
  return () => mutate()
}

/**
 * Keeps the session's push token on the server equal to the device's. `data` is the registered
 * token, or null. As a query, it runs again after every reconnect.
 */
export function usePushRegistration(): UseQueryResult<string | null> {
  const { api } = useRuntime()
  const permission = useNotificationPermission()

  async function synchronizeToken(): Promise<string | null> {
    const platform = notificationCenter.pushPlatform
    if (!platform) return null
    if (permission !== 'granted') {
      await api.call(notificationRoutes.deletePushToken, {})
      return null
    }
    const token = await notificationCenter.getPushToken()
    if (token) await api.call(notificationRoutes.registerPushToken, { body: { platform, token } })
    return token
  }

  return useQuery({
    queryKey: ['push-registration', permission],
    queryFn: synchronizeToken,
    enabled: permission !== undefined,
    // A result for an earlier permission must not be reused if the user switches back.
    gcTime: 0,
    meta: { isPersisted: false }
  })
}
