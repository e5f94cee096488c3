import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/Button'
import { useAppNavigation } from '@/hooks/navigation'

type Props = { variant: 'primary' | 'secondary' }

export function PostNoticeButton({ variant }: Props): ReactNode {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  return (
    <Button
      label={t('notices.post')}
      icon="megaphone-outline"
      variant={variant}
      onPress={() => navigation.navigate('NewNotice')}
    />
  )
}
