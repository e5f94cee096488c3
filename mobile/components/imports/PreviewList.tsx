import type { ImportDetail, RowFilter } from '@oriel/contract/imports/schemas'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Section } from '@/components/common/Section'
import { VirtualList } from '@/components/common/VirtualList'
import { useImportRows } from '@/hooks/imports'

import { PreviewRow } from './PreviewRow'
import { RowFilterChips } from './RowFilterChips'

type Props = {
  draft: ImportDetail
  /** Scrolls with the rows. */
  summary?: ReactNode
  isChecking: boolean
  onCheck: () => void
}

export function PreviewList({ draft, summary, isChecking, onCheck }: Props): ReactNode {
  const { t } = useTranslation()
  const { preview } = draft
  const [filter, setFilter] = useState<RowFilter>(
    preview.counts.refused > 0 ? { outcome: 'refused' } : {}
  )
  const rows = useImportRows(draft.id, filter)
  const checkLabel = t(isChecking ? 'imports.upload.checking' : 'imports.rows.checkAgain')
  return (
    <VirtualList
      query={rows}
      renderItem={(row) => <PreviewRow kind={draft.kind} row={row} />}
      header={
        <View className="gap-4">
          {summary}
          <Section
            title={t('imports.rowCount', { count: draft.rowCount })}
            action={{ label: checkLabel, onPress: onCheck }}>
            <RowFilterChips preview={preview} filter={filter} onChange={setFilter} />
          </Section>
        </View>
      }
    />
  )
}
