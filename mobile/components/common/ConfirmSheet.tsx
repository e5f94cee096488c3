import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from './Button'
import { Sheet } from './Sheet'
import { Text } from './Text'

type Props = {
  title: string
  body: string
  confirmLabel: string
  onConfirm: () => void
  onClose: () => void
  isDestructive?: boolean
  isLoading?: boolean
}

export function ConfirmSheet({
  title,
  body,
  confirmLabel,
  onConfirm,
  onClose,
  isDestructive = true,
  isLoading
}: Props): ReactNode {
  const { t } = useTranslation()
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            isLoading={isLoading}
            onPress={onConfirm}
          />
          <Button label={t('common.notNow')} variant="secondary" onPress={onClose} />
        </>
      }>
      <Text color="muted">{body}</Text>
    </Sheet>
  )
}
