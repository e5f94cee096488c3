import type { AccessRule, AccessRuleInput, RuleZone } from '@oriel/contract/management/schemas'
import { type DailyHours, isOpenAllDay } from '@oriel/contract/openingHours'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/Button'
import { OptionRow } from '@/components/common/OptionRow'
import { RowGroup } from '@/components/common/RowGroup'
import { Sheet } from '@/components/common/Sheet'

import { DailyHoursFields } from './DailyHoursFields'

type Props = {
  zone: RuleZone
  ownerName: string
  rule?: AccessRule
  /** For a person: describes the company's rule, and saves the choice to follow it. */
  inherited?: { description: string; onSave: () => void }
  isSaving: boolean
  onSave: (rule: AccessRuleInput) => void
  onClose: () => void
}

const OWN_MODES = ['none', 'allDay', 'hours'] as const
type Mode = 'inherited' | (typeof OWN_MODES)[number]

const ALL_DAY: DailyHours = { opensAt: '00:00', closesAt: '00:00' }
const SUGGESTED_HOURS: DailyHours = { opensAt: '07:00', closesAt: '22:00' }

function getMode(rule: AccessRule | undefined): Mode {
  if (!rule?.isGranted) return 'none'
  return isOpenAllDay(rule) ? 'allDay' : 'hours'
}

export function AccessRuleSheet(props: Props): ReactNode {
  const { zone, ownerName, rule, inherited, isSaving, onSave, onClose } = props
  const { t } = useTranslation()
  const [mode, setMode] = useState(inherited && !rule ? 'inherited' : getMode(rule))
  const [hours, setHours] = useState(rule && mode === 'hours' ? rule : SUGGESTED_HOURS)
  const modes: readonly Mode[] = inherited ? ['inherited', ...OWN_MODES] : OWN_MODES

  function saveRule(): void {
    const { opensAt, closesAt } = mode === 'hours' ? hours : ALL_DAY
    if (mode === 'inherited') inherited?.onSave()
    else onSave({ isGranted: mode !== 'none', opensAt, closesAt })
  }

  return (
    <Sheet
      title={t(`office.zones.${zone}`)}
      subtitle={ownerName}
      onClose={onClose}
      footer={<Button label={t('common.save')} isLoading={isSaving} onPress={saveRule} />}>
      <RowGroup>
        {modes.map((name) => (
          <OptionRow
            key={name}
            title={t(`management.access.modes.${name}`)}
            subtitle={name === 'inherited' ? inherited?.description : undefined}
            isSelected={name === mode}
            onPress={() => setMode(name)}
          />
        ))}
      </RowGroup>
      {mode === 'hours' && <DailyHoursFields hours={hours} onChange={setHours} />}
    </Sheet>
  )
}
