import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Section } from '@/components/common/Section'

import { VisitPreviewList } from './VisitPreviewList'

type Props = { userId: string }

export function TenantVisitsSection({ userId }: Props): ReactNode {
  const { t } = useTranslation()
  return (
    <Section title={t('visits.list.title')}>
      <VisitPreviewList
        filter={{ view: 'upcoming', userId }}
        emptyText={t('visits.list.upcoming.emptyTitle')}
        maxRowCount={4}
      />
    </Section>
  )
}
