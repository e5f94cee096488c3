import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Text } from '@/components/common/Text'
import { TowerDrawing } from '@/components/office/TowerDrawing'
import { useIsWideLayout } from '@/hooks/theme'

export function SignInHero(): ReactNode {
  const { t } = useTranslation()
  return (
    <View
      className={`justify-end overflow-hidden bg-hero ${useIsWideLayout() ? 'flex-1 p-14' : 'min-h-[260px] grow rounded-b-[32px] px-6 pb-10'}`}>
      {/* Without this frame, a phone takes the percentages of the size inside the padding. */}
      <View className="absolute inset-0">
        <View className="absolute bottom-0 right-4 top-[22%] w-[46%]">
          <TowerDrawing floorCount={18} litLevel={12} litColor="brass" proportion="tall" />
        </View>
      </View>
      <View className="w-[60%] max-w-[220px] gap-1.5">
        <Text role="heading" variant="display" color="on-hero">
          {t('common.appName')}
        </Text>
        <Text color="on-hero-muted">{t('auth.tagline')}</Text>
      </View>
    </View>
  )
}
