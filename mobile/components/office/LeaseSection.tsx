import type { Unit } from '@oriel/contract/office/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { ListRow } from '@/components/common/ListRow'
import { RowGroup } from '@/components/common/RowGroup'
import { Section } from '@/components/common/Section'
import { useFormatter, useTower } from '@/hooks/tower'

type Props = { unit: Unit }

export function LeaseSection({ unit: { leaseStart, leaseEnd } }: Props): ReactNode {
  const { t } = useTranslation()
  const formatter = useFormatter()
  const tower = useTower()
  return (
    <Section title={t('office.lease.title')}>
      <RowGroup>
        <ListRow
          icon="document-text-outline"
          title={
            leaseEnd
              ? t('office.lease.until', { date: formatter.formatFullDate(leaseEnd) })
              : t('office.lease.openEnded')
          }
          subtitle={
            leaseStart
              ? t('office.lease.from', { date: formatter.formatFullDate(leaseStart) })
              : undefined
          }
        />
        <ListRow icon="location-outline" title={tower.name} subtitle={tower.address} />
      </RowGroup>
    </Section>
  )
}
