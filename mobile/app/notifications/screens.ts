import type { ScreenDefinitions } from '../navigation/defineScreens'

export type NotificationParamList = Record<never, undefined>

export const notificationScreens: ScreenDefinitions<NotificationParamList> = {}
