import { reportRoutes } from '@oriel/contract/reports/routes'
import type { ReportPeriod } from '@oriel/contract/reports/schemas'

import type { ScreenDefinitions } from '../navigation/defineScreens'

export type ReportParamList = { Reports: { period?: ReportPeriod } | undefined }

export const reportScreens: ScreenDefinitions<ReportParamList> = {
  Reports: {
    path: 'manage/reports',
    tab: 'More',
    roles: reportRoutes.getReport.access,
    menuEntry: {
      menu: 'records',
      icon: 'bar-chart-outline',
      title: 'reports.title',
      subtitle: 'reports.menu'
    }
  }
}
