import type { ScreenDefinitions } from '../navigation/defineScreens'

export type ExportParamList = Record<never, undefined>

export const exportScreens: ScreenDefinitions<ExportParamList> = {}
