import { useRequestSelection } from '@/hooks/requests/requests'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { EmptyState } from '@/components/common/EmptyState'
import { SplitView } from '@/components/common/SplitView'

import { RequestDetailPane } from './RequestDetailPane'

type Props = {
  /** Replaces the prompt that is shown while no request is selected. */
  placeholder?: ReactNode
  /** The list. */
  children: ReactNode
}

export function RequestSplitView({ placeholder, children }: Props): ReactNode {
  const { t } = useTranslation()
  const { selectedId } = useRequestSelection()
  return (
    <SplitView
      primary="list"
      list={children}
      detail={
        selectedId ? (
          <RequestDetailPane key={selectedId} requestId={selectedId} variant="pane" />
        ) : (
          (placeholder ?? (
            <EmptyState
              icon="reader-outline"
              title={t('requests.selectTitle')}
              body={t('requests.selectBody')}
            />
          ))
        )
      }
    />
  )
}
