import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button } from '@/components/common/Button'
import { Icon } from '@/components/common/Icon'
import { Section } from '@/components/common/Section'
import { Text } from '@/components/common/Text'
import { useUnits } from '@/hooks/office'
import { useNow } from '@/hooks/runtime'
import { useFormatter } from '@/hooks/tower'
import { getUnitsLabel, groupOverdueUnits, type OverdueWork } from '@/lib/office/units'
import { joinDetails, preventWrapping } from '@/lib/text'

import { type OverdueAction, OverdueWorkSheet } from './OverdueWorkSheet'

function OverdueWorkCard({ work }: { work: OverdueWork }): ReactNode {
  const { t } = useTranslation()
  const [action, setAction] = useState<OverdueAction>()
  const time = preventWrapping(useFormatter().formatDateTime(work.expectedEndAt, 'inline'))
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-x-4 gap-y-2.5 rounded-2xl bg-warn-soft px-4 py-3">
      <View className="shrink grow basis-[240px] flex-row gap-2.5">
        <Icon name="alarm-outline" size={20} color="warn" />
        <View className="flex-1">
          <Text variant="strong">
            {joinDetails(getUnitsLabel(t, work.units), t(`office.status.${work.status}`))}
          </Text>
          {work.statusNote !== '' && <Text variant="small">{work.statusNote}</Text>}
          <Text variant="small" color="warn">
            {t('plannedChanges.overdue.since', { time })}
          </Text>
        </View>
      </View>
      <View className="shrink flex-row flex-wrap justify-end gap-2">
        <Button
          isCompact
          variant="secondary"
          label={t('plannedChanges.overdue.extend.action')}
          onPress={() => setAction('extend')}
        />
        <Button
          isCompact
          label={t('plannedChanges.overdue.end.action')}
          onPress={() => setAction('end')}
        />
      </View>
      {action && (
        <OverdueWorkSheet work={work} action={action} onClose={() => setAction(undefined)} />
      )}
    </View>
  )
}

/** For staff: the statuses whose expected end has passed. Renders nothing if there are none. */
export function OverdueWorksSection(): ReactNode {
  const { t } = useTranslation()
  const works = groupOverdueUnits(useUnits().data ?? [], useNow())
  if (works.length === 0) return null
  return (
    <Section title={t('plannedChanges.overdue.title')}>
      {works.map((work) => (
        <OverdueWorkCard key={work.key} work={work} />
      ))}
    </Section>
  )
}
