import type { AccessRole } from '@oriel/contract/roles'

import type { ComponentLoader } from '@/components/shell/createLazyComponent'

export type TabName = 'Home' | 'Services' | 'Bookings' | 'Queue' | 'Chat' | 'More'

/** Route parameters are strings, because they are part of the screen's address. */
type Params = Record<string, string | undefined> | undefined

export type ScreenDefinition<Props = object> = {
  /** The address below the app's root, such as `chat/:conversationId`. */
  path: string
  /** The tab that the side rail highlights, and that Back leads to after a reload. */
  tab: TabName
  /** Replaces `tab` for staff. */
  staffTab?: TabName
  /** Other roles see the "no access" screen. */
  roles: readonly AccessRole[]
  /** Imports the screen, which receives the route parameters as its props. */
  load: ComponentLoader<Props>
}

export type ScreenDefinitions<ParamList extends Record<string, Params>> = {
  [Name in keyof ParamList]: ScreenDefinition<
    ParamList[Name] extends undefined ? object : NonNullable<ParamList[Name]>
  >
}
