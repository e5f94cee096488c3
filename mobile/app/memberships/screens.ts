import type { ScreenDefinitions } from '../navigation/defineScreens'

export type MembershipParamList = Record<never, undefined>

export const membershipScreens: ScreenDefinitions<MembershipParamList> = {}
