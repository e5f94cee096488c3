import { z } from 'zod'

export const notificationEvents = {
  /** The recipient has a new notification with this `at`, of a kind that is not muted. */
  'notification.created': z.object({ at: z.string() }),
  /** The recipient's notifications or notification settings changed, without cause for an alert. */
  'notifications.updated': z.object({})
}
