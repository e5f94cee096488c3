import { z } from 'zod'

export const noticeEvents = {
  /** A notice was posted, updated or resolved, or a report that the recipient can see changed. */
  'notice.updated': z.object({ noticeId: z.string() })
}
