import type { Unit } from '@oriel/contract/office/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Callout } from '@/components/common/Callout'
import { joinDetails } from '@/lib/text'

type Props = { changedUnits: Unit[]; namesUnits: boolean; onAcknowledge: () => void }

export function StatusConflictCallout({
  changedUnits,
  namesUnits,
  onAcknowledge
}: Props): ReactNode {
  const { t } = useTranslation()
  const lines = changedUnits.map(({ unitNumber, status, statusNote }) =>
    t(namesUnits ? 'office.sheet.conflictInUnit' : 'office.sheet.conflict', {
      number: unitNumber,
      status: joinDetails(t(`office.status.${status}`), statusNote)
    })
  )
  return (
    <Callout
      text={lines.join('\n')}
      action={{ label: t('office.sheet.acknowledgeConflict'), onPress: onAcknowledge }}
    />
  )
}
