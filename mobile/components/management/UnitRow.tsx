import type { ArchivedUnit } from '@oriel/contract/management/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { ListRow } from '@/components/common/ListRow'
import { useToneBackground } from '@/components/common/SelectableRow'
import { Text } from '@/components/common/Text'
import { useFormatter } from '@/hooks/tower'
import { joinDetails } from '@/lib/text'

type Props = {
  unit: ArchivedUnit & { companyId?: string | null; leaseEnd?: string | null }
  /** Defaults to the unit's level. */
  title?: string
  trailing?: ReactNode
  onPress?: () => void
}

export function UnitRow({ unit, title, ...rowProps }: Props): ReactNode {
  const { t } = useTranslation()
  const formatter = useFormatter()
  const { unitNumber, level, areaM2, companyId, leaseEnd } = unit
  const leasedClasses = `border-soft ${useToneBackground('neutral')}`
  const tileClasses = companyId ? leasedClasses : 'border-dashed border-field bg-page'
  const leaseText =
    leaseEnd &&
    t(leaseEnd < formatter.today ? 'management.lease.ended' : 'management.lease.until', {
      date: formatter.formatFullDate(leaseEnd)
    })
  return (
    <ListRow
      {...rowProps}
      leading={
        <View
          className={`min-h-11 min-w-11 items-center justify-center rounded-[14px] border px-1.5 ${tileClasses}`}>
          <Text variant="label">{unitNumber}</Text>
        </View>
      }
      title={title ?? t('office.level', { level })}
      subtitle={joinDetails(formatter.formatArea(areaM2), leaseText)}
    />
  )
}
