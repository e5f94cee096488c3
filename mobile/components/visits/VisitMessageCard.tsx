import { VISIT_ICON } from '@/constants/visits'
import type { Visit } from '@oriel/contract/visits/schemas'
import type { ReactNode } from 'react'

import { CardFrame, type MessageCardProps } from '@/components/chat/CardFrame'
import { useVisitLabels } from '@/hooks/visits/labels'
import { useOpenVisit, useVisit } from '@/hooks/visits/visits'
import { joinDetails } from '@/lib/text'

function LoadedCard({
  visit,
  surface
}: { visit: Visit } & Pick<MessageCardProps, 'surface'>): ReactNode {
  const openVisit = useOpenVisit()
  const { name, status, schedule } = useVisitLabels(visit)
  const detail = joinDetails(status, schedule)
  return (
    <CardFrame
      icon={VISIT_ICON}
      surface={surface}
      isLoading={false}
      content={{ title: name, detail, onPress: () => openVisit(visit) }}
    />
  )
}

export function VisitMessageCard({ id, surface }: MessageCardProps): ReactNode {
  const { data: visit, isPending } = useVisit(id)
  if (visit) return <LoadedCard visit={visit} surface={surface} />
  return <CardFrame icon={VISIT_ICON} surface={surface} isLoading={isPending} />
}
