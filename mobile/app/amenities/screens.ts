import type { ScreenDefinitions } from '../navigation/defineScreens'

export type AmenityParamList = Record<never, undefined>

export const amenityScreens: ScreenDefinitions<AmenityParamList> = {}
