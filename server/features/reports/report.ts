import type { Report, ReportPeriod } from '@oriel/contract/reports/schemas'
import { getLocalDate } from '@oriel/contract/time'

import type { Context } from '../../context'
import { getTower } from '../tower/tower'
import { getArrears } from './arrears'
import { getOccupancy } from './occupancy'
import { getReportRange } from './reportRange'
import { getRoomUse } from './roomUse'
import { getCompletionTimes, getReplyTimes, getRequestVolume } from './serviceLevels'

export async function getReport(context: Context, period: ReportPeriod): Promise<Report> {
  const { timeZone } = await getTower(context)
  const today = getLocalDate(context.clock.now(), timeZone)
  const range = getReportRange(period, today, timeZone)
  // Sequential, so that a report occupies one connection of the pool at a time.
  return {
    period,
    startDate: range.startDate,
    endDate: range.endDate,
    buckets: range.buckets,
    replyTimes: await getReplyTimes(context, range),
    requestVolume: await getRequestVolume(context, range),
    completionTimes: await getCompletionTimes(context, range),
    roomUse: await getRoomUse(context, range),
    occupancy: await getOccupancy(context, today),
    arrears: await getArrears(context, today)
  }
}
