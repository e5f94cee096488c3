import type { ExportKind, ExportRange } from '@oriel/contract/exports/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator } from 'react-native'

import { Icon } from '@/components/common/Icon'
import { ListRow } from '@/components/common/ListRow'
import type { IconName } from '@/constants/icons'
import { useRecordExport } from '@/hooks/exports'
import { usePalette } from '@/hooks/theme'

const ICONS: Record<ExportKind, IconName> = {
  people: 'people-outline',
  staff: 'id-card-outline',
  units: 'grid-outline',
  requests: 'construct-outline',
  bookings: 'calendar-outline',
  visits: 'walk-outline'
}

type Props = { kind: ExportKind; range?: ExportRange }

export function ExportRow({ kind, range = {} }: Props): ReactNode {
  const { t } = useTranslation()
  const palette = usePalette()
  const { startExport, isPending } = useRecordExport(kind, range)
  return (
    <ListRow
      icon={ICONS[kind]}
      title={t(`dataExports.kinds.${kind}.title`)}
      subtitle={t(`dataExports.kinds.${kind}.detail`)}
      trailing={
        isPending ? (
          <ActivityIndicator aria-label={t('common.loading')} color={palette.muted} />
        ) : (
          <Icon name="download-outline" size={22} color="brass" />
        )
      }
      onPress={startExport}
    />
  )
}
