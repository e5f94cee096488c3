import { noticeInputSchema } from '@oriel/contract/notices/schemas'
import type { Context } from '@oriel/server/context'
import { notifyAudienceJob } from '@oriel/server/features/notices/audience'
import {
  addNoticeUpdate,
  createNotice,
  resolveNotice
} from '@oriel/server/features/notices/posting'
import { saveReport, sendFeedback } from '@oriel/server/features/notices/reports'

import { type DemoNotice, getDemoNotices } from './noticesData'
import type { Seed } from './seed'

async function seedNotice(seed: Seed, demoNotice: DemoNotice): Promise<void> {
  const { input, updates = [], reports = [], resolution } = demoNotice
  const getPastContext = (minutesAgo: number): Context =>
    seed.getContextAt(seed.getPastInstant(minutesAgo))
  const author = seed.getViewer(demoNotice.author)
  const postingContext = getPastContext(demoNotice.minutesAgo)

  let notice = await createNotice(postingContext, author, noticeInputSchema.parse(input))
  for (const [email, unitNumber] of reports) {
    await saveReport(postingContext, seed.getViewer(email), notice.id, seed.getUnitId(unitNumber))
  }
  for (const [minutesAgo, body] of updates) {
    notice = await addNoticeUpdate(getPastContext(minutesAgo), author, notice.id, { body })
  }
  if (resolution) {
    const [minutesAgo, note] = resolution
    notice = await resolveNotice(getPastContext(minutesAgo), author, notice.id, note)
  }
  for (const [email, , isWorking] of reports) {
    if (isWorking === undefined) continue
    await sendFeedback(seed.context, seed.getViewer(email), notice.id, isWorking)
  }
  // The queued job would date the notifications at the present.
  await notifyAudienceJob.run(seed.getContextAt(notice.updatedAt), { noticeId: notice.id })
}

export async function seedNotices(seed: Seed): Promise<void> {
  for (const demoNotice of getDemoNotices(seed)) await seedNotice(seed, demoNotice)
}
