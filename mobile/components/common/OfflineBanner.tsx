import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useIsOffline } from '@/hooks/runtime'
import { useFormatter } from '@/hooks/tower'

import { Icon } from './Icon'
import { Text } from './Text'

type Props = { updatedAtMs?: number; hasGap: boolean }

export function OfflineBanner({ updatedAtMs, hasGap }: Props): ReactNode {
  const { t } = useTranslation()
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
            time: formatter.formatTimestamp(new Date(updatedAtMs).toISOString())
          })}
        </Text>
      ) : null}
    </View>
  )
}
