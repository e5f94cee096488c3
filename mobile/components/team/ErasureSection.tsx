import type { User } from '@oriel/contract/team/schemas'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/Button'
import { Callout } from '@/components/common/Callout'
import { ConfirmSheet } from '@/components/common/ConfirmSheet'
import { Section } from '@/components/common/Section'
import { Text } from '@/components/common/Text'
import { useTeamMutation } from '@/hooks/team'
import { useFormatter } from '@/hooks/tower'

import { AffiliationRow } from './AffiliationRow'

type Props = { user: User }

export function ErasureSection({ user }: Props): ReactNode {
  const { t } = useTranslation()
  const formatter = useFormatter()
  const [isConfirming, setIsConfirming] = useState(false)
  const erase = useTeamMutation('eraseUser')
  if (user.erasedAt) {
    const date = formatter.formatFullDate(formatter.getDate(user.erasedAt))
    return (
      <Callout tone="good" icon="checkmark-circle-outline" text={t('team.erase.done', { date })} />
    )
  }
  return (
    <>
      <AffiliationRow user={user} />
      <Section title={t('team.erase.title')}>
        <Text color="muted">{t('team.erase.explanation')}</Text>
      </Section>
      <Button
        label={t('team.erase.action')}
        variant="destructive"
        icon="trash-outline"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('team.erase.confirmTitle')}
          body={t('team.erase.confirmBody', { name: user.name })}
          confirmLabel={t('team.erase.confirm')}
          isLoading={erase.isPending}
          onConfirm={() => erase.mutate({ params: { id: user.id } })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  )
}
