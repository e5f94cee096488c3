import type { ScreenDefinitions } from '../navigation/defineScreens'

export type ImportParamList = Record<never, undefined>

export const importScreens: ScreenDefinitions<ImportParamList> = {}
