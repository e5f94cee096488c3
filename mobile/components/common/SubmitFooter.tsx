import type { ComponentProps, ReactNode } from 'react'
import { type Control, type FieldValues, useFormState } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { useIsOffline } from '@/hooks/runtime'

import { Button } from './Button'
import { OfflineCallout } from './OfflineCallout'
import { Text } from './Text'

type Props<Values extends FieldValues, Output> = Omit<ComponentProps<typeof Button>, 'disabled'> & {
  control: Control<Values, unknown, Output>
  offlineText: string
}

/** The footer of a form that needs a connection. It points to errors that may be scrolled out of view. */
export function SubmitFooter<Values extends FieldValues, Output>({
  control,
  offlineText,
  ...buttonProps
}: Props<Values, Output>): ReactNode {
  const { t } = useTranslation()
  const isOffline = useIsOffline()
  const hasErrors = Object.keys(useFormState({ control }).errors).length > 0
  return (
    <>
      {isOffline && <OfflineCallout text={offlineText} />}
      {hasErrors && (
        <Text variant="small" color="bad" className="text-center">
          {t('common.checkFields')}
        </Text>
      )}
      <Button {...buttonProps} disabled={isOffline} />
    </>
  )
}
