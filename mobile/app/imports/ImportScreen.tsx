import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { ScreenLoader } from '@/components/common/ScreenLoader'
import { DraftView } from '@/components/imports/DraftView'
import { ResultView } from '@/components/imports/ResultView'
import { useImport } from '@/hooks/imports'

type Props = { importId: string }

export default function ImportScreen({ importId }: Props): ReactNode {
  const { t } = useTranslation()
  return (
    <ScreenLoader title={t('imports.title')} query={useImport(importId)}>
      {(detail) =>
        detail.status === 'draft' ? (
          <DraftView key={detail.id} draft={detail} />
        ) : (
          <ResultView detail={detail} />
        )
      }
    </ScreenLoader>
  )
}
