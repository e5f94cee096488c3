import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { EmptyState } from '@/components/common/EmptyState'
import { SplitView } from '@/components/common/SplitView'

import { RequestDetailPane } from './RequestDetailPane'

type Props = {
  selectedId?: string
  /** The list. */
  children: ReactNode
}

export function RequestSplitView({ selectedId, children }: Props): ReactNode {
  const { t } = useTranslation()
  return (
    <SplitView
      primary="list"
      list={children}
      detail={
        selectedId ? (
          <RequestDetailPane key={selectedId} requestId={selectedId} variant="pane" />
        ) : (
          <EmptyState
            icon="reader-outline"
            title={t('requests.selectTitle')}
            body={t('requests.selectBody')}
          />
        )
      }
    />
  )
}
