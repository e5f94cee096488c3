import type { RequestStatus } from '@oriel/contract/requests/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { StatusBadge } from '@/components/common/StatusBadge'
import { REQUEST_STATUS_TONES } from '@/constants/requests'

type Props = { status: RequestStatus }

export function RequestStatusBadge({ status }: Props): ReactNode {
  const { t } = useTranslation()
  return <StatusBadge label={t(`requests.status.${status}`)} tone={REQUEST_STATUS_TONES[status]} />
}
