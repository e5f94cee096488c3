import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { TextLink } from '@/components/common/TextLink'
import { useAppNavigation } from '@/hooks/navigation'

type Props = { unitId: string }

export function StatusHistoryLink({ unitId }: Props): ReactNode {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  return (
    <TextLink
      label={t('office.history.title')}
      onPress={() => navigation.navigate('StatusHistory', { unitId })}
    />
  )
}
