import type { Unit } from '@oriel/contract/office/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'

import { Icon } from '@/components/common/Icon'
import { Text } from '@/components/common/Text'
import { ReportCountBadge } from '@/components/notices/ReportCountBadge'
import type { IconName } from '@/constants/icons'
import { UNIT_STATUS_STYLES } from '@/constants/office'
import { type ColorToken, TONE_STYLES } from '@/constants/theme'

type Props = {
  unit: Unit
  reportCount?: number
  /** Makes the block a checkbox. */
  isSelected?: boolean
  onPress: () => void
}

type BlockStyle = { background: string; color: ColorToken; icon?: IconName }

const SELECTED_STYLE: BlockStyle = { background: 'bg-ink', color: 'on-ink', icon: 'checkmark' }

function getStatusStyle({ status, companyId }: Unit): BlockStyle {
  const { tone, icon } = UNIT_STATUS_STYLES[status]
  if (status !== 'active') return { ...TONE_STYLES[tone], icon }
  return TONE_STYLES[companyId ? tone : 'neutral']
}

export function UnitBlock({ unit, reportCount = 0, isSelected, onPress }: Props): ReactNode {
  const { t } = useTranslation()
  const { background, color, icon } = isSelected ? SELECTED_STYLE : getStatusStyle(unit)
  const occupant = unit.companyName ?? t('office.vacant')
  const labelParts = [
    t('office.unit', { number: unit.unitNumber }),
    occupant,
    t(`office.status.${unit.status}`),
    ...(reportCount > 0 ? [t('notices.reports.count', { count: reportCount })] : [])
  ]
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      aria-label={labelParts.join(', ')}
      onPress={onPress}
      className={`min-h-11 min-w-16 basis-0 flex-row items-center gap-1.5 overflow-hidden rounded-lg px-2.5 active:opacity-60 ${background}`}
      style={{ flexGrow: unit.areaM2 }}>
      {icon && <Icon name={icon} size={15} color={color} />}
      <View className="flex-1">
        <Text variant="tag" color={color} numberOfLines={1}>
          {occupant}
        </Text>
        <Text variant="caption" color={color} numberOfLines={1}>
          {unit.unitNumber}
        </Text>
      </View>
      <ReportCountBadge count={reportCount} />
    </Pressable>
  )
}
