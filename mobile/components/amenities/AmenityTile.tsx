import type { Amenity } from '@oriel/contract/amenities/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'

import { Icon } from '@/components/common/Icon'
import { OpenNowBadge } from '@/components/common/OpenNowBadge'
import { Text } from '@/components/common/Text'
import { useAmenityFormatter } from '@/hooks/amenities'
import { useAppNavigation } from '@/hooks/navigation'
import { useFormatter } from '@/hooks/tower'
import { joinDetails } from '@/lib/text'

import { getAccessType } from './accessType'
import { AmenityDrawing } from './AmenityDrawing'

type Props = { amenity: Amenity; isCompact: boolean }

export function AmenityTile({ amenity, isCompact }: Props): ReactNode {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const formatter = useFormatter()
  const { formatLevel } = useAmenityFormatter()
  const { kind, level, hours, hasAccess } = amenity
  const accessColor = hasAccess ? 'good' : 'muted'
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('Amenity', { kind })}
      className="gap-2 active:opacity-80">
      <AmenityDrawing
        kind={kind}
        className={isCompact ? 'aspect-[4/3] rounded-2xl' : 'aspect-[8/5] rounded-3xl'}
      />
      <View
        className={`gap-1.5 px-0.5 ${isCompact ? '' : 'flex-row flex-wrap items-start justify-between'}`}>
        <View className="max-w-full gap-0.5">
          <Text variant={isCompact ? 'strong' : 'bar'}>{t(`amenities.names.${kind}`)}</Text>
          <Text variant="small" color="muted">
            {joinDetails(formatter.formatHours(hours), !isCompact && formatLevel(level))}
          </Text>
          {hasAccess !== null && (
            <View className="flex-row items-center gap-1">
              <Icon
                name={hasAccess ? 'checkmark-circle-outline' : 'lock-closed-outline'}
                size={14}
                color={accessColor}
              />
              <Text variant="small" color={accessColor} className="shrink">
                {t(`amenities.access.${getAccessType(amenity)}.title`)}
              </Text>
            </View>
          )}
        </View>
        <OpenNowBadge hours={hours} />
      </View>
    </Pressable>
  )
}
