import type { ScreenDefinitions } from '../navigation/defineScreens'

export type NoticeParamList = Record<never, undefined>

export const noticeScreens: ScreenDefinitions<NoticeParamList> = {}
