import { auditRoutes } from '@oriel/contract/audit/routes'
import type { AuditEntity } from '@oriel/contract/audit/schemas'

import type { ScreenDefinitions } from '../navigation/defineScreens'

export type AuditParamList = { AuditLog: { entity?: AuditEntity } | undefined }

export const auditScreens: ScreenDefinitions<AuditParamList> = {
  AuditLog: {
    path: 'manage/audit-log',
    tab: 'More',
    roles: auditRoutes.listAuditEntries.access,
    menuEntry: {
      menu: 'records',
      icon: 'time-outline',
      title: 'audit.title',
      subtitle: 'audit.menu'
    }
  }
}
