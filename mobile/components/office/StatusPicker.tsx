import { UNIT_STATUSES, type UnitStatus } from '@oriel/contract/office/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'

import { Icon } from '@/components/common/Icon'

import { UnitStatusBadge } from './UnitStatusBadge'

type Props = { value: UnitStatus; onChange: (status: UnitStatus) => void }

export function StatusPicker({ value, onChange }: Props): ReactNode {
  const { t } = useTranslation()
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
          className={`min-h-[54px] min-w-[160px] grow basis-[45%] flex-row items-center justify-between rounded-2xl active:opacity-70 ${status === value ? 'border-2 border-ink px-[11px]' : 'border border-line px-3'}`}>
          <UnitStatusBadge status={status} />
          {status === value && <Icon name="checkmark-circle" size={20} />}
        </Pressable>
      ))}
    </View>
  )
}
