import { EMPTY, Subject } from 'rxjs'

import type { NotificationCenter, PermissionStatus } from './notificationCenter'

const tappedPaths$ = new Subject<string>()
const shownById = new Map<string, Notification>()

function getPermissionStatus(): PermissionStatus {
  // Android's browsers have the constructor, but it throws outside a service worker.
  if (!('Notification' in window) || navigator.userAgent.includes('Android')) return 'unsupported'
  return Notification.permission === 'default' ? 'prompt' : Notification.permission
}

export const notificationCenter: NotificationCenter = {
  getPermission: async () => getPermissionStatus(),
  requestPermission: () => Notification.requestPermission(),
  getPushToken: async () => null,
  pushTokenChanges$: EMPTY,
  tappedPaths$,
  setChannels: async () => undefined,

  showInBackground({ id, title, body, path }) {
    if (document.hasFocus() || getPermissionStatus() !== 'granted') return
    // `tag` lets several tabs show one notification. Closing it first makes a replacement alert.
    shownById.get(id)?.close()
    const notification = new Notification(title, { body, tag: id })
    notification.addEventListener('click', () => {
      window.focus()
      tappedPaths$.next(path)
    })
    shownById.set(id, notification)
  },

  async applyUnread({ items }) {
    for (const [id, notification] of shownById) {
      if (items.some((item) => item.id === id)) continue
      notification.close()
      shownById.delete(id)
    }
  }
}
