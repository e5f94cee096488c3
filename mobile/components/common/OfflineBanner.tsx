import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useIsOffline, useRuntime } from '@/hooks/runtime'
import { useFormatter } from '@/hooks/tower'
import type { ServerClock } from '@/lib/realtime/ServerClock'

import { Icon } from './Icon'
import { Text } from './Text'

type Props = { updatedAtMs?: number; hasGap: boolean }

/** The cache records the device's time, and every displayed time is the server's. */
function toServerInstant(clock: ServerClock, deviceTimeMs: number): string {
  const ageMs = Date.now() - deviceTimeMs
  return new Date(Date.parse(clock.now()) - ageMs).toISOString()
}

export function OfflineBanner({ updatedAtMs, hasGap }: Props): ReactNode {
  const { t } = useTranslation()
  const { clock } = useRuntime()
  const formatter = useFormatter()
  if (!useIsOffline()) return null
  return (
    <View
      role="status"
      className={`flex-row flex-wrap items-center gap-x-2 bg-warn-soft px-5 py-2 ${hasGap ? 'mb-3' : ''}`}>
      <Icon name="cloud-offline-outline" size={17} color="warn" />
      <Text variant="label" color="warn" className="grow">
        {t('common.offline')}
      </Text>
      {updatedAtMs ? (
        <Text variant="small" color="warn">
          {t('common.updated', {
            time: formatter.formatTimestamp(toServerInstant(clock, updatedAtMs))
          })}
        </Text>
      ) : null}
    </View>
  )
}
