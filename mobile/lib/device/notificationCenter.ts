import type {
  NotificationKind,
  NotificationText,
  PushPlatform,
  UnreadNotifications
} from '@oriel/contract/notifications/schemas'
import * as Notifications from 'expo-notifications'
import { Platform } from 'react-native'
import { catchError, defer, firstValueFrom, map, Observable, of, timeout } from 'rxjs'

/** `prompt` means that the system can still show its permission dialog. */
export type PermissionStatus = 'granted' | 'prompt' | 'denied' | 'unsupported'

/** The notifications that the operating system or the browser draws. */
export type NotificationCenter = {
  /** Undefined in the browser, which receives no pushes. */
  pushPlatform?: PushPlatform
  getPermission: () => Promise<PermissionStatus>
  requestPermission: () => Promise<unknown>
  /** Resolves to null on a device without push, such as a simulator. */
  getPushToken: () => Promise<string | null>
  pushTokenChanges$: Observable<string>
  /** The `path` of each notification that the user taps, also of the one that launched the app. */
  tappedPaths$: Observable<string>
  /** Creates or renames Android's notification channels. */
  setChannels: (channels: { id: NotificationKind; name: string }[]) => Promise<void>
  /** Shows a notification unless the app has the focus. On a phone, the push does that. */
  showInBackground: (notification: NotificationText & { id: string; path: string }) => void
  /** Sets the app icon's badge, and removes the shown notifications that are no longer unread. */
  applyUnread: (unread: UnreadNotifications) => Promise<void>
}

// Offline, iOS can leave the token request unanswered.
const PUSH_TOKEN_TIMEOUT_MS = 10_000

// Applies to a push that arrives in the foreground, where the app shows a toast instead.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: false,
    shouldShowList: false,
    shouldPlaySound: false,
    shouldSetBadge: false
  })
})

export const notificationCenter: NotificationCenter = {
  pushPlatform: Platform.OS === 'ios' ? 'ios' : 'android',

  async getPermission() {
    // Android 13 reports the status `denied` before its first dialog, so the status is not used.
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync()
    if (granted) return 'granted'
    return canAskAgain ? 'prompt' : 'denied'
  },

  requestPermission: () => Notifications.requestPermissionsAsync(),

  getPushToken: () =>
    firstValueFrom(
      defer(() => Notifications.getDevicePushTokenAsync()).pipe(
        map(({ data }): string => data),
        timeout(PUSH_TOKEN_TIMEOUT_MS),
        catchError(() => of(null))
      )
    ),

  pushTokenChanges$: new Observable((subscriber) => {
    const listener = Notifications.addPushTokenListener(({ data }) => subscriber.next(data))
    return () => listener.remove()
  }),

  tappedPaths$: new Observable((subscriber) => {
    function emitPath(response: Notifications.NotificationResponse | null): void {
      const path = response?.notification.request.content.data?.path
      if (typeof path !== 'string') return
      Notifications.clearLastNotificationResponse()
      subscriber.next(path)
    }
    emitPath(Notifications.getLastNotificationResponse())
    const listener = Notifications.addNotificationResponseReceivedListener(emitPath)
    return () => listener.remove()
  }),

  async setChannels(channels) {
    if (Platform.OS !== 'android') return
    const importance = Notifications.AndroidImportance.HIGH
    for (const { id, name } of channels) {
      await Notifications.setNotificationChannelAsync(id, { name, importance })
    }
  },

  showInBackground: () => undefined,

  async applyUnread({ count, items }) {
    await Notifications.setBadgeCountAsync(count)
    // With more unread notifications than `items`, an unlisted one may still be unread.
    if (count > items.length) return
    for (const { request } of await Notifications.getPresentedNotificationsAsync()) {
      const isUnread = items.some(({ id }) => id === request.identifier)
      if (!isUnread) await Notifications.dismissNotificationAsync(request.identifier)
    }
  }
}
