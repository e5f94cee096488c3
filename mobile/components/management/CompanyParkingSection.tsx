import type { ParkingEntitlement } from '@oriel/contract/office/schemas'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Section } from '@/components/common/Section'

import { ParkingList } from './ParkingList'
import { ParkingSheet } from './ParkingSheet'

type Props = { companyId: string }

export function CompanyParkingSection({ companyId }: Props): ReactNode {
  const { t } = useTranslation()
  const [selection, setSelection] = useState<ParkingEntitlement | 'new'>()
  return (
    <Section
      title={t('management.parking.title')}
      action={{ label: t('management.parking.add'), onPress: () => setSelection('new') }}>
      <ParkingList companyId={companyId} onSelect={setSelection} />
      {selection && (
        <ParkingSheet
          companyId={companyId}
          parking={selection === 'new' ? undefined : selection}
          onClose={() => setSelection(undefined)}
        />
      )}
    </Section>
  )
}
