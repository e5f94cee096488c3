import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Section } from '@/components/common/Section'
import { useAppNavigation } from '@/hooks/navigation'

type Props = { title: string; children: ReactNode }

/** A section that links to the list of all notices. */
export function NoticeSectionFrame({ title, children }: Props): ReactNode {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  return (
    <Section
      title={title}
      action={{ label: t('common.seeAll'), onPress: () => navigation.navigate('Notices') }}>
      {children}
    </Section>
  )
}
