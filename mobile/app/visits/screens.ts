import type { ScreenDefinitions } from '../navigation/defineScreens'

export type VisitParamList = Record<never, undefined>

export const visitScreens: ScreenDefinitions<VisitParamList> = {}
