import { coversUnit } from '@oriel/contract/notices/rules'
import type { NoticeSummary } from '@oriel/contract/notices/schemas'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button } from '@/components/common/Button'
import { Icon } from '@/components/common/Icon'
import { OptionSheet } from '@/components/common/OptionSheet'
import { Text } from '@/components/common/Text'
import { TextLink } from '@/components/common/TextLink'
import { useDeleteReport, useSaveReport } from '@/hooks/notices'
import { useUnits } from '@/hooks/office'
import { playHaptic } from '@/lib/device/haptics'

type Props = {
  notice: NoticeSummary
  /** The unit to report. Without it, a tenant with several covered units is asked for one. */
  unitId?: string
  isCompact?: boolean
}

/** "Affects me too" for an open disruption, or the confirmation of the tenant's report. */
export function ReportControl({ notice, unitId, isCompact }: Props): ReactNode {
  const { t } = useTranslation()
  const { data: units = [] } = useUnits()
  const [isChoosingUnit, setIsChoosingUnit] = useState(false)
  const saveReport = useSaveReport({ onSuccess: () => playHaptic('success') })
  const deleteReport = useDeleteReport()
  const params = { id: notice.id }

  if (notice.ownReport) {
    return (
      <View aria-live="polite" className="min-h-11 flex-row items-center gap-2">
        <Icon name="checkmark-circle" size={20} color="good" />
        <Text variant="small" className="flex-1">
          {t('notices.report.confirmation')}
        </Text>
        <TextLink
          label={t('notices.report.undo')}
          onPress={() => deleteReport.mutate({ params })}
        />
      </View>
    )
  }

  const coveredUnits = units.filter(({ id }) => coversUnit(notice, id))
  if (coveredUnits.length === 0) return null
  const knownUnitId = unitId ?? (coveredUnits.length === 1 ? coveredUnits[0]?.id : undefined)
  const reportUnit = (id: string): void => saveReport.mutate({ params, body: { unitId: id } })
  return (
    <>
      <Button
        label={t('notices.report.action')}
        icon="hand-left-outline"
        variant={isCompact ? 'secondary' : 'primary'}
        isCompact={isCompact}
        isLoading={saveReport.isPending}
        onPress={() => (knownUnitId ? reportUnit(knownUnitId) : setIsChoosingUnit(true))}
      />
      {isChoosingUnit && (
        <OptionSheet
          title={t('notices.report.chooseUnit')}
          options={coveredUnits.map(({ id, unitNumber, level }) => ({
            value: id,
            title: t('office.unit', { number: unitNumber }),
            subtitle: t('office.level', { level })
          }))}
          onChange={reportUnit}
          onClose={() => setIsChoosingUnit(false)}
        />
      )}
    </>
  )
}
