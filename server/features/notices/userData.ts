import { eq } from 'drizzle-orm'

import type { UserDataHooks } from '../../context'
import { noticeReports, notices } from '../../db/schema/notices'
import { units } from '../../db/schema/office'

export const noticeUserData: UserDataHooks = {
  name: 'disruptionReports',

  exportData({ database }, viewer) {
    return database
      .select({
        noticeTitle: notices.title,
        unitNumber: units.unitNumber,
        at: noticeReports.at,
        isWorking: noticeReports.isWorking
      })
      .from(noticeReports)
      .innerJoin(notices, eq(notices.id, noticeReports.noticeId))
      .innerJoin(units, eq(units.id, noticeReports.unitId))
      .where(eq(noticeReports.userId, viewer.userId))
      .orderBy(noticeReports.at)
  },

  async eraseData({ database }, userId) {
    await database.delete(noticeReports).where(eq(noticeReports.userId, userId))
  }
}
