import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { StatusBadge } from '@/components/common/StatusBadge'
import { useConnectionStatus } from '@/hooks/runtime'

/** Renders nothing while offline, when the banner says so. */
export function LiveBadge(): ReactNode {
  const { t } = useTranslation()
  const status = useConnectionStatus()
  if (status === 'open') return <StatusBadge tone="good" label={t('office.live')} />
  return status === 'connecting' ? (
    <StatusBadge tone="neutral" label={t('office.connecting')} />
  ) : null
}
