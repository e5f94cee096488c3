import { UNIT_STATUSES, type UnitStatus } from '@oriel/contract/office/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, useWindowDimensions, View } from 'react-native'

import { Icon } from '@/components/common/Icon'
import { useIsCompactLayout } from '@/hooks/theme'

import { UnitStatusBadge } from './UnitStatusBadge'

type Props = { value: UnitStatus; onChange: (status: UnitStatus) => void }

// The longest badge with its padding, at the default text size.
const OPTION_MIN_WIDTH = 134

export function StatusPicker({ value, onChange }: Props): ReactNode {
  const { t } = useTranslation()
  const minWidth = OPTION_MIN_WIDTH * Math.min(2, useWindowDimensions().fontScale)
  const hasCheckmark = !useIsCompactLayout()
  return (
    <View
      role="radiogroup"
      aria-label={t('office.sheet.status')}
      className="flex-row flex-wrap gap-2.5">
      {UNIT_STATUSES.map((status) => (
        <Pressable
          key={status}
          role="radio"
          aria-checked={status === value}
          onPress={() => onChange(status)}
          className={`min-h-[54px] grow basis-[45%] flex-row items-center justify-between rounded-2xl active:opacity-70 ${status === value ? 'border-2 border-ink px-[11px]' : 'border border-line px-3'}`}
          style={{ minWidth }}>
          <UnitStatusBadge status={status} />
          {status === value && hasCheckmark && <Icon name="checkmark-circle" size={20} />}
        </Pressable>
      ))}
    </View>
  )
}
