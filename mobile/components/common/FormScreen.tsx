import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from './Button'
import { Screen } from './Screen'
import type { ScreenHeaderProps } from './ScreenHeader'
import { Text } from './Text'

type Props = Pick<ScreenHeaderProps, 'title' | 'variant'> & {
  /** Defaults to "Save". */
  submitLabel?: string
  isSaving: boolean
  onSubmit: () => void
  children: ReactNode
}

export function FormScreen({
  submitLabel,
  isSaving,
  onSubmit,
  children,
  ...headerProps
}: Props): ReactNode {
  const { t } = useTranslation()
  const label = submitLabel ?? t('common.save')
  return (
    <Screen
      {...headerProps}
      footer={<Button label={label} isLoading={isSaving} onPress={onSubmit} />}>
      {children}
    </Screen>
  )
}

export function FormHeading({ title }: { title: string }): ReactNode {
  return (
    <Text role="heading" aria-level={2} variant="section" className="-mb-1 pt-3">
      {title}
    </Text>
  )
}
