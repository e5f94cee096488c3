import { z } from 'zod'

export const notificationEvents = {
  /** A notification of the recipient was added, replaced or read. */
  'notifications.updated': z.object({})
}
