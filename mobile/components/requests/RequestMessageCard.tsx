import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { CardFrame, type MessageCardProps } from '@/components/chat/CardFrame'
import { REQUEST_TYPE_ICONS } from '@/constants/requests'
import { useAppNavigation } from '@/hooks/navigation'
import { useRequest } from '@/hooks/requests/requests'
import { joinDetails } from '@/lib/text'

export function RequestMessageCard({ id, surface }: MessageCardProps): ReactNode {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const { data: request, isPending } = useRequest(id)
  return (
    <CardFrame
      icon={request ? REQUEST_TYPE_ICONS[request.type] : 'reader-outline'}
      surface={surface}
      isLoading={isPending}
      content={
        request && {
          title: t('requests.detail.title', { number: request.number }),
          detail: joinDetails(t(`requests.status.${request.status}`), request.title),
          onPress: () => navigation.navigate('Request', { requestId: id })
        }
      }
    />
  )
}
