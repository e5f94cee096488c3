import { assignColumn, listMissingFields } from '@oriel/contract/imports/rules'
import { IMPORT_FIELDS, type ImportDetail } from '@oriel/contract/imports/schemas'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/Button'
import { SelectField } from '@/components/common/SelectField'
import { Sheet } from '@/components/common/Sheet'
import { useUpdateImport } from '@/hooks/imports'
import { formatColumn } from '@/lib/importText'

type Props = { draft: ImportDetail; onClose: () => void }

const NO_COLUMN = -1

export function ColumnsSheet({ draft, onClose }: Props): ReactNode {
  const { t } = useTranslation()
  const [mapping, setMapping] = useState(draft.mapping)
  const update = useUpdateImport(onClose)
  const missingFields = listMissingFields(draft.kind, mapping)
  const options = [
    { value: NO_COLUMN, title: t('imports.columns.none') },
    ...draft.columns.flatMap((column, index) =>
      column.title || column.sample
        ? { value: index, title: formatColumn(column, index), subtitle: column.sample }
        : []
    )
  ]
  return (
    <Sheet
      title={t('imports.columns.match')}
      subtitle={t('imports.columns.intro')}
      onClose={onClose}
      footer={
        <Button
          label={t('imports.columns.save')}
          isLoading={update.isPending}
          disabled={missingFields.length > 0}
          onPress={() => update.mutate({ params: { id: draft.id }, body: { mapping } })}
        />
      }>
      {IMPORT_FIELDS[draft.kind].map((field) => {
        const columnIndex = mapping[field] ?? NO_COLUMN
        const sample = draft.columns[columnIndex]?.sample
        return (
          <SelectField
            key={field}
            label={t(`imports.fields.${field}`)}
            hint={sample && t('imports.columns.sample', { sample })}
            error={missingFields.includes(field) ? 'column_required' : undefined}
            options={options}
            value={columnIndex}
            onChange={(index) =>
              setMapping(assignColumn(mapping, field, index === NO_COLUMN ? undefined : index))
            }
          />
        )
      })}
    </Sheet>
  )
}
