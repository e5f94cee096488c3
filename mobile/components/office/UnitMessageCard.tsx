import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { CardFrame, type MessageCardProps } from '@/components/chat/CardFrame'
import { useAppNavigation } from '@/hooks/navigation'
import { useUnits } from '@/hooks/office'
import { useCurrentUser } from '@/hooks/session'

export function UnitMessageCard({ id, surface }: MessageCardProps): ReactNode {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const destination = useCurrentUser().role === 'staff' ? 'StatusHistory' : 'MyOffice'
  const units = useUnits()
  const unit = units.data?.find((candidate) => candidate.id === id)
  return (
    <CardFrame
      icon="business-outline"
      surface={surface}
      isLoading={units.isPending}
      content={
        unit && {
          title: t('office.unit', { number: unit.unitNumber }),
          detail: t(`office.status.${unit.status}`),
          onPress: () => navigation.navigate(destination, { unitId: id })
        }
      }
    />
  )
}
