import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Card } from '@/components/common/Card'
import { IconButton } from '@/components/common/IconButton'
import { IconTile } from '@/components/common/IconTile'
import { Text } from '@/components/common/Text'
import { useDismissPasskeyOffer, useIsPasskeyOfferDue } from '@/hooks/passkeys'

import { AddPasskeyButton } from './AddPasskeyButton'

export function PasskeyOffer(): ReactNode {
  const { t } = useTranslation()
  const isDue = useIsPasskeyOfferDue()
  const dismissal = useDismissPasskeyOffer()
  if (!isDue || dismissal.isPending) return null
  return (
    <Card className="flex-row gap-3">
      <IconTile icon="finger-print-outline" />
      <View className="flex-1 gap-0.5">
        <Text variant="strong" className="pr-7">
          {t('passkeys.offer.title')}
        </Text>
        <Text variant="small" color="muted">
          {t('passkeys.offer.body')}
        </Text>
        <View className="items-start pt-2">
          <AddPasskeyButton isCompact />
        </View>
      </View>
      <View className="absolute right-1 top-1">
        <IconButton
          icon="close"
          color="muted"
          label={t('passkeys.offer.dismiss')}
          onPress={() => dismissal.mutate({})}
        />
      </View>
    </Card>
  )
}
