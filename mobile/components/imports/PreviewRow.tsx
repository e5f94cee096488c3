import {
  IMPORT_FIELDS,
  type ImportField,
  type ImportKind,
  type ImportRow,
  type RowProblem
} from '@oriel/contract/imports/schemas'
import type { TFunction } from 'i18next'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { StatusBadge } from '@/components/common/StatusBadge'
import { Text } from '@/components/common/Text'
import { ROW_OUTCOME_TONES } from '@/constants/imports'
import { useFormatter } from '@/hooks/tower'
import type { Formatter } from '@/lib/Formatter'
import { translateFieldError } from '@/lib/i18n'
import { formatFieldValue } from '@/lib/importText'
import { joinDetails } from '@/lib/text'

type Props = { kind: ImportKind; row: ImportRow }

function describeRow(
  t: TFunction,
  formatter: Formatter,
  { kind, row: { values } }: Props
): { title: string; detail: string } {
  const formatValue = (field: ImportField): string | undefined =>
    field in values ? formatFieldValue(t, formatter, field, values[field]) : undefined
  if (kind === 'people') {
    const role = values.role === 'admin' && formatValue('role')
    return { title: values.name ?? '', detail: joinDetails(values.email, values.companyName, role) }
  }
  const formatFact = (field: 'level' | 'leaseStart' | 'leaseEnd'): string | false =>
    field in values &&
    values[field] !== null &&
    t(`imports.facts.${field}`, { value: formatValue(field) })
  return {
    title: joinDetails(values.unitNumber, formatValue('companyName')),
    detail: joinDetails(
      formatFact('level'),
      formatValue('areaM2'),
      formatFact('leaseStart'),
      formatFact('leaseEnd')
    )
  }
}

function ProblemNote({ field, code, cellText, otherRowNumber }: RowProblem): ReactNode {
  const { t } = useTranslation()
  const subject = joinDetails(
    field && t(`imports.fields.${field}`),
    cellText && t('imports.rows.cell', { cellText }),
    otherRowNumber !== undefined && t('imports.rows.otherRow', { otherRowNumber })
  )
  return (
    <View className="mt-1.5 rounded-xl bg-bad-soft px-3 py-2">
      <Text variant="label" color="bad">
        {subject}
      </Text>
      <Text variant="small" color="bad">
        {translateFieldError(t, code)}
      </Text>
    </View>
  )
}

export function PreviewRow({ kind, row }: Props): ReactNode {
  const { t } = useTranslation()
  const formatter = useFormatter()
  const { title, detail } = describeRow(t, formatter, { kind, row })
  const changeLines = IMPORT_FIELDS[kind].flatMap((field) => {
    const change = row.changes[field]
    if (!change) return []
    const [from, to] = [change.from, change.to].map((value) =>
      formatFieldValue(t, formatter, field, value)
    )
    return `${t(`imports.fields.${field}`)}: ${from} → ${to}`
  })
  return (
    <View accessible testID="import-row" className="py-3">
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="caption" color="muted">
            {t('imports.rows.number', { rowNumber: row.id })}
          </Text>
          {title ? <Text variant="strong">{title}</Text> : null}
        </View>
        <StatusBadge
          tone={ROW_OUTCOME_TONES[row.outcome]}
          label={t(`imports.outcomes.${row.outcome}`)}
        />
      </View>
      {detail ? (
        <Text variant="small" color="muted">
          {detail}
        </Text>
      ) : null}
      {changeLines.map((line) => (
        <Text key={line} variant="label" color="info" className="pt-1">
          {line}
        </Text>
      ))}
      {row.problems.map((problem) => (
        <ProblemNote key={`${problem.field}:${problem.code}`} {...problem} />
      ))}
    </View>
  )
}
