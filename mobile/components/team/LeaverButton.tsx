import type { UserDetail } from '@oriel/contract/team/schemas'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/Button'
import { Callout } from '@/components/common/Callout'

import { LeaverSheet } from './LeaverSheet'

type Props = { user: UserDetail; onRemoved: () => void }

export function LeaverButton({ user, onRemoved }: Props): ReactNode {
  const { t } = useTranslation()
  const [isOpen, setIsOpen] = useState(false)
  if (user.isLastInRole) {
    const text = t(user.role === 'staff' ? 'team.errors.last_manager' : 'team.errors.last_admin')
    return <Callout tone="neutral" icon="lock-closed-outline" text={text} />
  }
  return (
    <>
      <Button
        label={t('team.leaver.open')}
        variant="destructiveLink"
        icon="person-remove-outline"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <LeaverSheet user={user} onRemoved={onRemoved} onClose={() => setIsOpen(false)} />}
    </>
  )
}
