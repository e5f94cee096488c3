import {
  ACTIVITY_EXPORT_KINDS,
  DIRECTORY_EXPORT_KINDS,
  type ExportRange
} from '@oriel/contract/exports/schemas'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Callout } from '@/components/common/Callout'
import { RowGroup } from '@/components/common/RowGroup'
import { Screen } from '@/components/common/Screen'
import { Section } from '@/components/common/Section'
import { Text } from '@/components/common/Text'
import { ExportRangeFields } from '@/components/exports/ExportRangeFields'
import { ExportRow } from '@/components/exports/ExportRow'

export default function ExportsScreen(): ReactNode {
  const { t } = useTranslation()
  const [range, setRange] = useState<ExportRange>({})
  return (
    <Screen title={t('dataExports.title')}>
      <Text color="muted">{t('dataExports.intro')}</Text>
      <Section title={t('dataExports.directory')}>
        <RowGroup>
          {DIRECTORY_EXPORT_KINDS.map((kind) => (
            <ExportRow key={kind} kind={kind} />
          ))}
        </RowGroup>
      </Section>
      <Section title={t('dataExports.activity')}>
        <ExportRangeFields value={range} onChange={setRange} />
        <RowGroup>
          {ACTIVITY_EXPORT_KINDS.map((kind) => (
            <ExportRow key={kind} kind={kind} range={range} />
          ))}
        </RowGroup>
      </Section>
      <Callout tone="neutral" icon="shield-checkmark-outline" text={t('dataExports.privacy')} />
    </Screen>
  )
}
