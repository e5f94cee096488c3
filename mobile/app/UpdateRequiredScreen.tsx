import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Linking, Platform, View } from 'react-native'

import { EmptyState } from '@/components/common/EmptyState'
import { showErrorToast } from '@/lib/toast'

type Props = { updateUrl?: string }

export function UpdateRequiredScreen({ updateUrl }: Props): ReactNode {
  const { t } = useTranslation()
  const isBrowser = Platform.OS === 'web'

  function startUpdate(): void {
    if (isBrowser) location.reload()
    else if (updateUrl) Linking.openURL(updateUrl).catch(showErrorToast)
  }

  return (
    <View role="main" className="flex-1">
      <EmptyState
        icon="arrow-up-circle-outline"
        title={t('common.update.title')}
        body={t('common.update.body')}
        action={
          isBrowser || updateUrl
            ? { label: t('common.update.action'), onPress: startUpdate }
            : undefined
        }
      />
    </View>
  )
}
