import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { ListRow } from '@/components/common/ListRow'
import { OpenNowBadge } from '@/components/common/OpenNowBadge'
import { QueryView } from '@/components/common/QueryView'
import { RowGroup } from '@/components/common/RowGroup'
import { Section } from '@/components/common/Section'
import { Text } from '@/components/common/Text'
import { TowerTimeNote } from '@/components/common/TowerTimeNote'
import { ACCESS_ZONE_ICONS } from '@/constants/office'
import { useAccessEntitlements } from '@/hooks/office'
import { useFormatter } from '@/hooks/tower'

type Props = { level: number }

export function AccessSection({ level }: Props): ReactNode {
  const { t } = useTranslation()
  const formatter = useFormatter()
  return (
    <Section title={t('office.access.title')}>
      <QueryView query={useAccessEntitlements()}>
        {(entitlements) => (
          <RowGroup>
            {entitlements.map(({ zone, ...hours }) => (
              <ListRow
                key={zone}
                icon={ACCESS_ZONE_ICONS[zone]}
                title={zone === 'floor' ? t('office.level', { level }) : t(`office.zones.${zone}`)}
                subtitle={formatter.formatHours(hours)}
                trailing={<OpenNowBadge hours={hours} />}
              />
            ))}
            {entitlements.length === 0 && <Text color="muted">{t('office.access.empty')}</Text>}
          </RowGroup>
        )}
      </QueryView>
      <TowerTimeNote />
    </Section>
  )
}
