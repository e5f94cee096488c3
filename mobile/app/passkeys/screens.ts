import type { ScreenDefinitions } from '../navigation/defineScreens'

export type PasskeyParamList = Record<never, undefined>

export const passkeyScreens: ScreenDefinitions<PasskeyParamList> = {}
