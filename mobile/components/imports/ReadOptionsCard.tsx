import { getImportStage } from '@oriel/contract/imports/rules'
import { DATE_ORDERS, type ImportDetail, type ReadOptions } from '@oriel/contract/imports/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Card } from '@/components/common/Card'
import { ListRow } from '@/components/common/ListRow'
import { RowGroup } from '@/components/common/RowGroup'
import { getColumnLetters } from '@/lib/importText'

import { FormatRow } from './FormatRow'

type Props = {
  draft: ImportDetail
  onOpenColumns: () => void
  onChange: (changes: Partial<ReadOptions>) => void
}

function listIgnoredColumns({ columns, mapping }: ImportDetail): string[] {
  const mappedIndexes = Object.values(mapping)
  return columns.flatMap(({ title, sample }, index) =>
    sample && !mappedIndexes.includes(index) ? title || getColumnLetters(index) : []
  )
}

export function ReadOptionsCard({ draft, onOpenColumns, onChange }: Props): ReactNode {
  const { t } = useTranslation()
  const { sheetName, decimalSeparator, dateOrder } = draft
  const causeCodes = draft.preview.causes.map(({ code }) => code)
  const titles = listIgnoredColumns(draft).join(', ')
  return (
    <Card className="!py-1.5">
      <RowGroup>
        {sheetName !== null && (
          <ListRow
            icon="copy-outline"
            title={t('imports.sheet.title', { sheetName })}
            subtitle={t('imports.sheet.body')}
          />
        )}
        <ListRow
          icon="grid-outline"
          tone={getImportStage(draft) === 'unmatched' ? 'warn' : 'neutral'}
          title={t('imports.columns.matched', { count: Object.keys(draft.mapping).length })}
          subtitle={
            titles ? t('imports.columns.ignored', { titles }) : t('imports.columns.allUsed')
          }
          onPress={onOpenColumns}
        />
        {(decimalSeparator !== null || causeCodes.includes('ambiguous_area')) && (
          <FormatRow
            icon="calculator-outline"
            title={t('imports.numbers.title')}
            question={t('imports.numbers.question')}
            options={[
              { value: ',', title: t('imports.numbers.comma') },
              { value: '.', title: t('imports.numbers.point') }
            ]}
            value={decimalSeparator}
            onChange={(value) => onChange({ decimalSeparator: value })}
          />
        )}
        {(dateOrder !== null || causeCodes.includes('ambiguous_date')) && (
          <FormatRow
            icon="calendar-outline"
            title={t('imports.dates.title')}
            question={t('imports.dates.question')}
            options={DATE_ORDERS.map((value) => ({ value, title: t(`imports.dates.${value}`) }))}
            value={dateOrder}
            onChange={(value) => onChange({ dateOrder: value })}
          />
        )}
      </RowGroup>
    </Card>
  )
}
