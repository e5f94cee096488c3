import type { ScreenDefinitions } from '../navigation/defineScreens'

export type TeamParamList = Record<never, undefined>

export const teamScreens: ScreenDefinitions<TeamParamList> = {}
