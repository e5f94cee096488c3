import type Ionicons from '@expo/vector-icons/Ionicons'
import type { Desk } from '@oriel/contract/roles'

export type IconName = keyof typeof Ionicons.glyphMap

export const DESK_ICONS: Record<Desk, IconName> = {
  reception: 'notifications-outline',
  facilities: 'construct-outline',
  management: 'briefcase-outline'
}
