import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'

import { Icon } from '@/components/common/Icon'
import { Text } from '@/components/common/Text'
import type { IconName } from '@/constants/icons'
import { useAppNavigation } from '@/hooks/navigation'
import { useOpenBookingsTab } from '@/hooks/rooms/bookingsTab'

type ShortcutProps = { icon: IconName; label: string; onPress: () => void }

function Shortcut({ icon, label, onPress }: ShortcutProps): ReactNode {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="flex-1 items-center gap-1.5 active:opacity-60">
      <View className="h-14 w-14 items-center justify-center rounded-2xl bg-soft">
        <Icon name={icon} size={23} />
      </View>
      <Text variant="small" className="text-center" maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Pressable>
  )
}

export function Shortcuts(): ReactNode {
  const { t } = useTranslation()
  const { navigate } = useAppNavigation()
  const openBookingsTab = useOpenBookingsTab()
  return (
    <View className="flex-row">
      <Shortcut
        icon="calendar-outline"
        label={t('home.shortcuts.bookRoom')}
        onPress={() => openBookingsTab('rooms')}
      />
      <Shortcut
        icon="person-add-outline"
        label={t('home.shortcuts.invite')}
        onPress={() => navigate('InviteVisitor')}
      />
      <Shortcut
        icon="construct-outline"
        label={t('home.shortcuts.request')}
        onPress={() => navigate('Tabs', { screen: 'Services' })}
      />
      <Shortcut
        icon="barbell-outline"
        label={t('home.shortcuts.amenities')}
        onPress={() => navigate('Amenities')}
      />
    </View>
  )
}
