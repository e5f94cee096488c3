import { exportRoutes } from '@oriel/contract/exports/routes'

import type { ScreenDefinitions } from '../navigation/defineScreens'

export type ExportParamList = { Exports: undefined }

export const exportScreens: ScreenDefinitions<ExportParamList> = {
  Exports: {
    path: 'manage/exports',
    tab: 'More',
    roles: exportRoutes.exportRecords.access,
    menuEntry: {
      menu: 'records',
      icon: 'download-outline',
      title: 'dataExports.title',
      subtitle: 'dataExports.menu'
    }
  }
}
