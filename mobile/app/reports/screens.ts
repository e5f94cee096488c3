import type { ScreenDefinitions } from '../navigation/defineScreens'

export type ReportParamList = Record<never, undefined>

export const reportScreens: ScreenDefinitions<ReportParamList> = {}
