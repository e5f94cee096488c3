import type { AccessRole } from '@oriel/contract/roles'
import type { ParseKeys } from 'i18next'

import type { IconName } from '@/constants/icons'

export type TabName = 'Home' | 'Services' | 'Bookings' | 'Queue' | 'Chat' | 'More'

/** Route parameters are strings, because they are part of the screen's address. */
type Params = Record<string, string | undefined> | undefined

/** `services` is on the Services tab. The other menus are sections of More. */
export type MenuName = 'services' | 'company' | 'building' | 'records' | 'account'

export type MenuEntry = { menu: MenuName; icon: IconName; title: ParseKeys; subtitle?: ParseKeys }

export type ScreenDefinition = {
  /** The address below the app's root, such as `chat/:conversationId`. */
  path: string
  /** The tab that the side rail highlights, and that Back leads to after a reload. */
  tab: TabName
  /** Replaces `tab` for staff. */
  staffTab?: TabName
  /** Other roles see the "no access" screen. */
  roles: readonly AccessRole[]
  /** Lists a screen without required parameters in a menu, for `roles`. */
  menuEntry?: MenuEntry
}

export type ScreenDefinitions<ParamList extends Record<string, Params>> = Record<
  keyof ParamList,
  ScreenDefinition
>
