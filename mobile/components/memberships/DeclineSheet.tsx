import { declineInputSchema, type Membership } from '@oriel/contract/memberships/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/Button'
import { FormTextField } from '@/components/common/FormTextField'
import { Sheet } from '@/components/common/Sheet'
import { useSchemaForm } from '@/hooks/forms'
import { useMembershipMutation } from '@/hooks/memberships'
import { getFirstName } from '@/lib/text'

type Props = { membership: Membership; onDeclined: () => void; onClose: () => void }

export function DeclineSheet({ membership, onDeclined, onClose }: Props): ReactNode {
  const { t } = useTranslation()
  const { id, userName } = membership
  const form = useSchemaForm(declineInputSchema, {
    defaultValues: { note: '' },
    draftKey: `membershipDecline.${id}`
  })
  const decline = useMembershipMutation('declineMembership', {
    onSuccess() {
      form.clearDraft()
      onDeclined()
    },
    onError: form.showServerErrors
  })
  return (
    <Sheet
      title={t('memberships.review.declineTitle')}
      subtitle={userName}
      onClose={onClose}
      footer={
        <Button
          variant="destructive"
          label={t('memberships.review.declineSubmit')}
          isLoading={decline.isPending}
          onPress={form.handleSubmit((body) => decline.mutate({ params: { id }, body }))}
        />
      }>
      <FormTextField
        control={form.control}
        name="note"
        multiline
        label={t('memberships.review.noteField')}
        hint={t('memberships.review.noteHint', { name: getFirstName(userName) })}
      />
    </Sheet>
  )
}
