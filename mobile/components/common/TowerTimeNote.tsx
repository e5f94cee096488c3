import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { useNow } from '@/hooks/runtime'
import { useFormatter, useIsInOtherTimeZone } from '@/hooks/tower'

import { FactRow } from './FactRow'

/** Rendered only if the device is in another time zone than the tower. */
export function TowerTimeNote(): ReactNode {
  const { t } = useTranslation()
  const time = useFormatter().formatTime(useNow())
  if (!useIsInOtherTimeZone()) return null
  return <FactRow facts={[{ icon: 'globe-outline', text: t('common.towerTime', { time }) }]} />
}
