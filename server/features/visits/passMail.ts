import type { Locale } from '@oriel/contract/fields'
import { toInstant } from '@oriel/contract/time'
import { formatPassCode, getPassPayload } from '@oriel/contract/visits/passCodes'
import type { Visit } from '@oriel/contract/visits/schemas'
import { eq } from 'drizzle-orm'
import QRCode from 'qrcode'

import type { Context } from '../../context'
import { visits } from '../../db/schema/visits'
import { CALENDAR_CONTENT_TYPE, createCalendarFile } from '../../lib/calendarFile'
import type { Job } from '../../lib/jobQueue'
import { consumeRateLimit, type RateLimit } from '../../lib/rateLimit'
import type { Viewer } from '../../lib/viewer'
import { getTower, type TowerRow } from '../tower/tower'
import { formatSchedule, VISIT_TEXTS } from './texts'
import { selectVisits } from './visitRows'

/** Holds no personal data, so that erasure does not have to search the job queue. */
type VisitMailData = { visitId: string; locale: Locale }

/** The recipient is any address that a tenant types, so the volume per user is limited. */
export const PASS_MAIL_LIMIT: RateLimit = {
  name: 'pass-mail',
  maxCount: 200,
  windowMinutes: 24 * 60
}

export function createVisitCalendarFile(visit: Visit, tower: TowerRow, locale: Locale): string {
  const texts = VISIT_TEXTS[locale]
  return createCalendarFile({
    id: visit.id,
    start: toInstant(visit.date, visit.windowStart, tower.timeZone),
    end: toInstant(visit.date, visit.windowEnd, tower.timeZone),
    title: `${visit.hostName}, ${tower.name}`,
    location: `${tower.name}, ${tower.address}`,
    description: `${texts.pass}: ${visit.passUrl}\n${texts.code}: ${formatPassCode(visit.passCode)}`
  })
}

function getPassMailText(visit: Visit, tower: TowerRow, locale: Locale): string {
  const texts = VISIT_TEXTS[locale]
  return [
    texts.mail.getGreeting(visit.visitorName),
    '',
    texts.mail.getInvitation(visit.hostName),
    visit.passUrl,
    '',
    `${texts.arrival}: ${formatSchedule(visit, locale)}`,
    `${texts.address}: ${tower.name}, ${tower.address}`,
    `${texts.code}: ${formatPassCode(visit.passCode)}`,
    '',
    texts.instructions,
    '',
    texts.mail.attachments
  ].join('\n')
}

export const passMailJob: Job<VisitMailData> = {
  name: 'visit-pass-mail',
  async run(context, { visitId, locale }) {
    const [visit] = await selectVisits(context, eq(visits.id, visitId))
    if (!visit?.visitorEmail || visit.status !== 'expected') return
    const tower = await getTower(context)
    await context.mailer.send({
      to: visit.visitorEmail,
      subject: VISIT_TEXTS[locale].mail.getPassSubject(tower.name),
      text: getPassMailText(visit, tower, locale),
      attachments: [
        {
          filename: 'pass.png',
          contentType: 'image/png',
          content: await QRCode.toBuffer(getPassPayload(visit), { scale: 10 })
        },
        {
          filename: 'visit.ics',
          contentType: CALENDAR_CONTENT_TYPE,
          content: createVisitCalendarFile(visit, tower, locale)
        }
      ]
    })
  }
}

export const cancellationMailJob: Job<VisitMailData> = {
  name: 'visit-cancellation-mail',
  async run(context, { visitId, locale }) {
    const [visit] = await selectVisits(context, eq(visits.id, visitId))
    if (!visit?.visitorEmail) return
    const { mail, askHost } = VISIT_TEXTS[locale]
    await context.mailer.send({
      to: visit.visitorEmail,
      subject: mail.getCancellationSubject((await getTower(context)).name),
      text: [
        mail.getGreeting(visit.visitorName),
        mail.getCancellation(formatSchedule(visit, locale)),
        askHost
      ].join('\n\n')
    })
  }
}

/** Does nothing if the visit has no e-mail address. The mail is in `sender`'s language. */
export async function enqueuePassMail(
  context: Context,
  sender: Viewer,
  visit: Visit
): Promise<void> {
  if (!visit.visitorEmail) return
  await consumeRateLimit(context, PASS_MAIL_LIMIT, sender.userId)
  await context.jobs.enqueue(context.database, passMailJob, [
    { visitId: visit.id, locale: sender.locale }
  ])
}

export async function enqueueCancellationMail(
  context: Context,
  sender: Viewer,
  visit: Visit
): Promise<void> {
  if (!visit.visitorEmail) return
  await context.jobs.enqueue(context.database, cancellationMailJob, [
    { visitId: visit.id, locale: sender.locale }
  ])
}
