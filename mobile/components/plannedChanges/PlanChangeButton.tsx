import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/Button'
import { UnitStatusSheet } from '@/components/office/UnitStatusSheet'

type Props = { variant: 'primary' | 'secondary' }

export function PlanChangeButton({ variant }: Props): ReactNode {
  const { t } = useTranslation()
  const [isOpen, setIsOpen] = useState(false)
  return (
    <>
      <Button
        label={t('plannedChanges.plan')}
        icon="calendar-outline"
        variant={variant}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <UnitStatusSheet startsLater onClose={() => setIsOpen(false)} />}
    </>
  )
}
