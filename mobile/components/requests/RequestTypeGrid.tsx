import { REQUEST_TYPES } from '@oriel/contract/requests/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'

import { Card } from '@/components/common/Card'
import { Icon } from '@/components/common/Icon'
import { Text } from '@/components/common/Text'
import { REQUEST_TYPE_ICONS } from '@/constants/requests'
import { useAppNavigation } from '@/hooks/navigation'

type Props = { isCompact?: boolean }

const TWO_COLUMN_MAX_FONT_SCALE = 1.3

export function RequestTypeGrid({ isCompact }: Props): ReactNode {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const widthClass =
    useWindowDimensions().fontScale > TWO_COLUMN_MAX_FONT_SCALE ? 'basis-full' : 'basis-[45%]'
  const layoutClasses = isCompact
    ? 'min-h-14 flex-row items-center gap-2 !py-1.5 !pl-3 !pr-1'
    : 'gap-3 !p-3.5'
  return (
    <View className="flex-row flex-wrap gap-2.5">
      {REQUEST_TYPES.map((type) => (
        <Card
          key={type}
          variant="soft"
          className={`grow ${widthClass} ${layoutClasses}`}
          onPress={() => navigation.navigate('NewRequest', { type })}>
          <Icon name={REQUEST_TYPE_ICONS[type]} size={isCompact ? 21 : 27} />
          <View className="shrink">
            <Text variant={isCompact ? 'label' : 'strong'}>{t(`requests.types.${type}.name`)}</Text>
            {!isCompact && (
              <Text variant="small" color="muted">
                {t(`requests.types.${type}.hint`)}
              </Text>
            )}
          </View>
        </Card>
      ))}
    </View>
  )
}
