import { getImportStage } from '@oriel/contract/imports/rules'
import type { ImportSummary } from '@oriel/contract/imports/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { ListRow } from '@/components/common/ListRow'
import { StatusBadge } from '@/components/common/StatusBadge'
import { IMPORT_KIND_ICONS, IMPORT_STAGE_TONES } from '@/constants/imports'
import { useImport } from '@/hooks/imports'
import { useAppNavigation } from '@/hooks/navigation'
import { useFormatter } from '@/hooks/tower'
import { joinDetails } from '@/lib/text'

type Props = { item: ImportSummary }

export function ImportHistoryRow({ item }: Props): ReactNode {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const formatter = useFormatter()
  const stage = getImportStage(item)
  const isApplying = stage === 'applying'
  const { progressPercent } = useImport(item.id, { enabled: isApplying }).data ?? item
  return (
    <ListRow
      icon={IMPORT_KIND_ICONS[item.kind]}
      title={item.fileName}
      subtitle={joinDetails(
        t('imports.rowCount', { count: item.rowCount }),
        isApplying
          ? t('imports.percentWritten', { percent: progressPercent })
          : formatter.formatDay(formatter.getDate(item.appliedAt ?? item.createdAt))
      )}
      trailing={
        <StatusBadge tone={IMPORT_STAGE_TONES[stage]} label={t(`imports.stages.${stage}`)} />
      }
      onPress={() => navigation.navigate('Import', { importId: item.id })}
    />
  )
}
