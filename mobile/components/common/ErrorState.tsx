import { ApiError } from '@oriel/contract/errors'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { NetworkError } from '@/lib/api/request'
import { translateError } from '@/lib/i18n'

import { EmptyState } from './EmptyState'

type Props = { error: unknown; onRetry?: () => void }

export function ErrorState({ error, onRetry }: Props): ReactNode {
  const { t } = useTranslation()
  const status = error instanceof ApiError ? error.status : undefined
  const body = translateError(t, error)
  if (status === 403)
    return (
      <EmptyState icon="lock-closed-outline" title={t('common.states.forbidden')} body={body} />
    )
  if (status === 404)
    return <EmptyState icon="help-circle-outline" title={t('common.states.notFound')} body={body} />
  const isOffline = error instanceof NetworkError
  return (
    <EmptyState
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={t(isOffline ? 'common.states.offline' : 'common.states.failed')}
      body={body}
      action={onRetry && { label: t('common.retry'), onPress: onRetry }}
    />
  )
}
