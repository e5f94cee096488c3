import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Chip } from '@/components/common/Chip'
import { ChipRow } from '@/components/common/ChipRow'
import { CompanyScopeChip } from '@/components/common/CompanyScopeChip'

const PERIODS = ['upcoming', 'past'] as const

export type ListScope = { period: (typeof PERIODS)[number]; isCompanyWide: boolean }

type Props = { value: ListScope; onChange: (scope: ListScope) => void }

export const DEFAULT_LIST_SCOPE: ListScope = { period: 'upcoming', isCompanyWide: false }

export function ListScopeChips({ value, onChange }: Props): ReactNode {
  const { t } = useTranslation()
  return (
    <ChipRow>
      {PERIODS.map((period) => (
        <Chip
          key={period}
          label={t(`rooms.list.${period}`)}
          isSelected={period === value.period}
          onPress={() => onChange({ ...value, period })}
        />
      ))}
      <CompanyScopeChip
        value={value.isCompanyWide}
        onChange={(isCompanyWide) => onChange({ ...value, isCompanyWide })}
      />
    </ChipRow>
  )
}
