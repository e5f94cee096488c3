import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from './Button'
import { Screen } from './Screen'
import { Text } from './Text'

type Props = {
  title: string
  /** Defaults to "Save". */
  submitLabel?: string
  isSaving: boolean
  onSubmit: () => void
  children: ReactNode
}

export function FormScreen({ title, submitLabel, isSaving, onSubmit, children }: Props): ReactNode {
  const { t } = useTranslation()
  const label = submitLabel ?? t('common.save')
  return (
    <Screen title={title} footer={<Button label={label} isLoading={isSaving} onPress={onSubmit} />}>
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
