import { type User, USER_CREATOR_ROLES } from '@oriel/contract/team/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Callout } from '@/components/common/Callout'
import { useAccessRole } from '@/hooks/session'
import { useTeamMutation } from '@/hooks/team'
import { showSuccessToast } from '@/lib/toast'

type Props = { user: User }

export function WelcomeCallout({ user: { id, name } }: Props): ReactNode {
  const { t } = useTranslation()
  const canResend = USER_CREATOR_ROLES.includes(useAccessRole())
  const resend = useTeamMutation('resendWelcomeMail', {
    onSuccess: () => showSuccessToast(t('team.person.welcomeResent'))
  })

  function resendMail(): void {
    if (!resend.isPending) resend.mutate({ params: { id } })
  }

  return (
    <Callout
      tone="neutral"
      icon="mail-unread-outline"
      text={t('team.person.notSignedIn', { name })}
      action={
        canResend ? { label: t('team.person.resendWelcome'), onPress: resendMail } : undefined
      }
    />
  )
}
