import type { ScreenDefinitions } from '../navigation/defineScreens'

export type PlannedChangeParamList = Record<never, undefined>

export const plannedChangeScreens: ScreenDefinitions<PlannedChangeParamList> = {}
