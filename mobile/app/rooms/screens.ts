import type { ScreenDefinitions } from '../navigation/defineScreens'

export type RoomParamList = Record<never, undefined>

export const roomScreens: ScreenDefinitions<RoomParamList> = {}
