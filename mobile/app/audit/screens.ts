import type { ScreenDefinitions } from '../navigation/defineScreens'

export type AuditParamList = Record<never, undefined>

export const auditScreens: ScreenDefinitions<AuditParamList> = {}
