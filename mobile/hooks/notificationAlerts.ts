import {
  NOTIFICATION_KINDS_BY_ROLE,
  type UserNotification
} from '@oriel/contract/notifications/schemas'
import { useCallback, useEffect, useEffectEvent, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { isPathOfRoute, openPath, type ScreenRoute } from '@/app/navigation/linking'
import type { PaymentParamList } from '@/app/payments/screens'
import { NOTIFICATION_KIND_ICONS } from '@/constants/notifications'
import { notificationCenter } from '@/lib/device/notificationCenter'
import { showToast } from '@/lib/toast'

import { usePushRegistration, useRequestPushPermissionOnce } from './notificationPermission'
import { useMarkNotificationsRead, useUnreadNotifications } from './notifications'
import { useUnits } from './office'
import { usePayment } from './payments'
import { useConnectionStatus, useIsForeground, useRuntime, useServerEvent } from './runtime'
import { useAccessRole, useLocale } from './session'

/** Returns the unread notifications that lead to the screen that the user is looking at. */
function useViewedNotifications(route: ScreenRoute): UserNotification[] {
  const unreadItems = useUnreadNotifications().data?.items ?? []
  const isForeground = useIsForeground()
  const firstUnitId = useUnits().data?.[0]?.id
  // Without a `unitId`, My Office shows the first unit.
  const params = route.name === 'MyOffice' ? { unitId: firstUnitId, ...route.params } : route.params
  return unreadItems.filter(({ path }) => isForeground && isPathOfRoute(path, { ...route, params }))
}

/** A receipt that `route` shows already says that its invoice is paid. Returns that invoice's route. */
function useReceiptInvoiceRoute(route: ScreenRoute): ScreenRoute | undefined {
  const isForeground = useIsForeground()
  const params =
    route.name === 'Receipt' ? (route.params as PaymentParamList['Receipt']) : undefined
  const invoiceId = usePayment(params?.paymentId).data?.invoiceId
  return isForeground && invoiceId ? { name: 'Invoice', params: { invoiceId } } : undefined
}

function useMarkAsRead(notifications: UserNotification[]): void {
  const { mutate } = useMarkNotificationsRead({ isSilent: true })
  const isConnected = useConnectionStatus() === 'open'
  const joinedIds = notifications.map(({ id }) => id).join()
  const until = notifications[0]?.at
  useEffect(() => {
    if (isConnected && until) mutate({ body: { ids: joinedIds.split(','), until } })
  }, [mutate, isConnected, joinedIds, until])
}

function useCreatedAlert(route: ScreenRoute, viewedNotifications: UserNotification[]): void {
  const invoiceRoute = useReceiptInvoiceRoute(route)
  const { t } = useTranslation()
  const locale = useLocale()
  const [createdAt, setCreatedAt] = useState<string>()
  useServerEvent('notification.created', ({ at }) => setCreatedAt(at))
  // Defined once the refetch that the event starts has finished.
  const created = useUnreadNotifications().data?.items.find(({ at }) => at === createdAt)

  const showAlert = useEffectEvent(() => {
    if (!created || viewedNotifications.includes(created)) return
    const { id, kind, path, text } = created
    if (invoiceRoute && isPathOfRoute(path, invoiceRoute)) return
    notificationCenter.showInBackground({ id, path, ...text[locale] })
    showToast({
      ...text[locale],
      icon: NOTIFICATION_KIND_ICONS[kind],
      action: { label: t('notifications.open'), onPress: () => openPath(path) }
    })
  })
  useEffect(() => showAlert(), [created?.at])
}

/** Alerts the user to new notifications, except those about `route`, which it marks as read. */
export function useNotificationAlerts(route: ScreenRoute): void {
  const viewedNotifications = useViewedNotifications(route)
  useMarkAsRead(viewedNotifications)
  useCreatedAlert(route, viewedNotifications)
}

function usePushTokenRenewal(): void {
  const { data: registeredToken, refetch } = usePushRegistration()
  useEffect(() => {
    if (!registeredToken) return undefined
    // Reading the token also emits it, so only a different one may cause another read.
    const subscription = notificationCenter.pushTokenChanges$.subscribe((token) => {
      if (token !== registeredToken) void refetch({ cancelRefetch: false })
    })
    return () => subscription.unsubscribe()
  }, [registeredToken, refetch])
}

/** Connects the signed-in user to the device's notification center. */
export function useSystemNotifications(): void {
  const { t } = useTranslation()
  const { store, backgroundErrors$ } = useRuntime()
  const kinds = NOTIFICATION_KINDS_BY_ROLE[useAccessRole()]
  const { data: unread, dataUpdatedAt, isFetchedAfterMount, isSuccess } = useUnreadNotifications()
  // A restored cache is older than the pushes that arrived while the app was closed.
  const currentUnread = isFetchedAfterMount && isSuccess ? unread : undefined
  const reportError = useCallback(
    (error: unknown) => backgroundErrors$.next({ error }),
    [backgroundErrors$]
  )

  usePushTokenRenewal()
  useServerEvent('chat.ack', useRequestPushPermissionOnce())

  useEffect(() => {
    const subscription = notificationCenter.tappedPaths$.subscribe(openPath)
    return () => subscription.unsubscribe()
  }, [])

  useEffect(() => {
    const channels = kinds.map((id) => ({ id, name: t(`notifications.kinds.${id}`) }))
    notificationCenter.setChannels(channels).catch(reportError)
  }, [kinds, t, reportError])

  // Also runs for unchanged data: a push can arrive and be read elsewhere between two fetches.
  useEffect(() => {
    if (currentUnread) notificationCenter.applyUnread(currentUnread).catch(reportError)
  }, [currentUnread, dataUpdatedAt, reportError])

  useEffect(() => {
    return function clearAfterSignOut() {
      if (store.getState().session.user) return
      notificationCenter.applyUnread({ count: 0, items: [] }).catch(reportError)
    }
  }, [store, reportError])
}
