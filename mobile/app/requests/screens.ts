import type { ScreenDefinitions } from '../navigation/defineScreens'

export type RequestParamList = Record<never, undefined>

export const requestScreens: ScreenDefinitions<RequestParamList> = {}
