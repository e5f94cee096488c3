import { type ImportPreview, ROW_OUTCOMES, type RowFilter } from '@oriel/contract/imports/schemas'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Chip } from '@/components/common/Chip'
import { ChipRow } from '@/components/common/ChipRow'
import { OptionSheet } from '@/components/common/OptionSheet'
import { formatCause } from '@/lib/importText'

type Props = { preview: ImportPreview; filter: RowFilter; onChange: (filter: RowFilter) => void }

export function RowFilterChips({
  preview: { counts, causes },
  filter,
  onChange
}: Props): ReactNode {
  const { t } = useTranslation()
  const [isChoosingCause, setIsChoosingCause] = useState(false)
  const selectedCauseIndex = causes.findIndex(
    ({ field, code }) => field === filter.field && code === filter.code
  )
  return (
    <>
      <ChipRow>
        <Chip
          label={t('common.all')}
          isSelected={!filter.outcome && !filter.code}
          onPress={() => onChange({})}
        />
        {ROW_OUTCOMES.filter((outcome) => counts[outcome] > 0).map((outcome) => (
          <Chip
            key={outcome}
            label={t(`imports.outcomes.${outcome}`)}
            isSelected={filter.outcome === outcome}
            onPress={() => onChange({ outcome })}
          />
        ))}
        {causes.length > 1 && (
          <Chip
            icon="funnel-outline"
            label={t('imports.rows.byCause')}
            isSelected={selectedCauseIndex >= 0}
            onPress={() => setIsChoosingCause(true)}
          />
        )}
      </ChipRow>
      {isChoosingCause && (
        <OptionSheet
          title={t('imports.rows.causes')}
          options={causes.map((cause, index) => ({
            value: index,
            title: t('imports.rowCount', { count: cause.rowCount }),
            subtitle: formatCause(t, cause)
          }))}
          value={selectedCauseIndex}
          onChange={(index) => onChange({ field: causes[index]?.field, code: causes[index]?.code })}
          onClose={() => setIsChoosingCause(false)}
        />
      )}
    </>
  )
}
