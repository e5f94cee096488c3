import type { ScreenDefinitions } from '../navigation/defineScreens'

export type ManagementParamList = Record<never, undefined>

export const managementScreens: ScreenDefinitions<ManagementParamList> = {}
