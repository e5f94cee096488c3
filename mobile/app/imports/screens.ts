import type { ScreenDefinitions } from '../navigation/defineScreens'

export type ImportParamList = {
  Imports: undefined
  Import: { importId: string }
}

export const importScreens: ScreenDefinitions<ImportParamList> = {
  Imports: {
    path: 'manage/imports',
    tab: 'More',
    roles: ['management'],
    menuEntry: {
      menu: 'records',
      icon: 'cloud-upload-outline',
      title: 'imports.title',
      subtitle: 'imports.menu'
    }
  },
  Import: { path: 'manage/imports/:importId', tab: 'More', roles: ['management'] }
}
