import type { NavigatorScreenParams } from '@react-navigation/native'

import { type ChatParamList, chatScreens } from '../chat/screens'
import { type MoreParamList, moreScreens } from '../more/screens'
import { type OfficeParamList, officeScreens } from '../office/screens'
import type { ScreenDefinition, TabName } from './defineScreens'

export type AppParamList = {
  Tabs: NavigatorScreenParams<Record<TabName, undefined>>
} & OfficeParamList &
  ChatParamList &
  MoreParamList

/** Every screen of the root stack, above the tabs. */
export const SCREENS = {
  ...officeScreens,
  ...chatScreens,
  ...moreScreens
} as Record<string, ScreenDefinition>
