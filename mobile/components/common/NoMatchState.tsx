import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { EmptyState } from './EmptyState'

export function NoMatchState(): ReactNode {
  const { t } = useTranslation()
  return (
    <EmptyState
      icon="search-outline"
      title={t('common.noMatchTitle')}
      body={t('common.noMatchBody')}
    />
  )
}
