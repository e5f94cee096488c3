import type { ImportField, ImportKind } from '@oriel/contract/imports/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Text } from '@/components/common/Text'

type Props = { kind: ImportKind }

type DrawnColumn = { field: ImportField; flex: number }

const COLUMNS: Record<ImportKind, DrawnColumn[]> = {
  companies: [
    { field: 'companyName', flex: 5 },
    { field: 'unitNumber', flex: 3 },
    { field: 'areaM2', flex: 3 }
  ],
  people: [
    { field: 'name', flex: 3 },
    { field: 'email', flex: 3 },
    { field: 'companyName', flex: 5 }
  ]
}

const ROW_INDEXES = [0, 1]
const BAR_WIDTHS = ['w-4/5', 'w-1/2', 'w-2/3', 'w-2/5']

/** The first columns of a template, drawn as a small spreadsheet. */
export function SheetDrawing({ kind }: Props): ReactNode {
  const { t } = useTranslation()
  return (
    <View aria-hidden className="flex-row overflow-hidden rounded-xl border border-line">
      {COLUMNS[kind].map(({ field, flex }, columnIndex) => (
        <View
          key={field}
          className={columnIndex > 0 ? 'border-l border-line' : ''}
          style={{ flex }}>
          <View className="bg-hero px-2 py-1.5">
            <Text variant="tag" color="on-hero" numberOfLines={1} maxFontSizeMultiplier={1}>
              {t(`imports.fields.${field}`)}
            </Text>
          </View>
          {ROW_INDEXES.map((rowIndex) => (
            <View
              key={rowIndex}
              className={`px-2 py-2.5 ${rowIndex > 0 ? 'border-t border-line' : ''}`}>
              <View
                className={`h-1.5 rounded-full bg-line ${BAR_WIDTHS[columnIndex + rowIndex]}`}
              />
            </View>
          ))}
        </View>
      ))}
    </View>
  )
}
