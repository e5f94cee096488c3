import type { Visit } from '@oriel/contract/visits/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { CardFrame, type MessageCardProps } from '@/components/chat/CardFrame'
import { useVisitLabels, useVisitStatus } from '@/hooks/visits/labels'
import { useOpenVisit, useVisit } from '@/hooks/visits/visits'
import { joinDetails } from '@/lib/text'

const ICON = 'id-card-outline'

function LoadedCard({
  visit,
  surface
}: { visit: Visit } & Pick<MessageCardProps, 'surface'>): ReactNode {
  const { t } = useTranslation()
  const openVisit = useOpenVisit()
  const { name, schedule } = useVisitLabels(visit)
  const detail = joinDetails(t(`visits.status.${useVisitStatus(visit)}`), schedule)
  return (
    <CardFrame
      icon={ICON}
      surface={surface}
      isLoading={false}
      content={{ title: name, detail, onPress: () => openVisit(visit) }}
    />
  )
}

export function VisitMessageCard({ id, surface }: MessageCardProps): ReactNode {
  const { data: visit, isPending } = useVisit(id)
  if (visit) return <LoadedCard visit={visit} surface={surface} />
  return <CardFrame icon={ICON} surface={surface} isLoading={isPending} />
}
