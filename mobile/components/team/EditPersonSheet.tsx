import { canChangeEmail } from '@oriel/contract/team/rules'
import { type User, userIdentitySchema } from '@oriel/contract/team/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/Button'
import { FormTextField } from '@/components/common/FormTextField'
import { Sheet } from '@/components/common/Sheet'
import { Text } from '@/components/common/Text'
import { EMAIL_INPUT_PROPS } from '@/constants/management'
import { NAME_INPUT_PROPS } from '@/constants/team'
import { useSaveCallbacks, useSchemaForm } from '@/hooks/forms'
import { useAccessRole } from '@/hooks/session'
import { useTeamMutation } from '@/hooks/team'

type Props = { user: User; onClose: () => void }

export function EditPersonSheet({ user, onClose }: Props): ReactNode {
  const { t } = useTranslation()
  const isEmailEditable = canChangeEmail(useAccessRole(), user)
  const form = useSchemaForm(userIdentitySchema, {
    defaultValues: { name: user.name, email: user.email ?? '' },
    // With the address in the key, an old draft cannot bring back a previous address.
    draftKey: `person:${user.id}:${user.email}`
  })
  const { control } = form
  const update = useTeamMutation('updateUser', useSaveCallbacks(form, onClose))
  const submitForm = form.handleSubmit((body) => update.mutate({ params: { id: user.id }, body }))
  return (
    <Sheet
      title={t('team.person.edit')}
      onClose={onClose}
      footer={
        <Button label={t('common.save')} isLoading={update.isPending} onPress={submitForm} />
      }>
      <FormTextField {...NAME_INPUT_PROPS} control={control} name="name" label={t('team.name')} />
      {isEmailEditable ? (
        <FormTextField
          {...EMAIL_INPUT_PROPS}
          control={control}
          name="email"
          label={t('team.email')}
          hint={t('team.person.emailChangeHint')}
        />
      ) : (
        <Text variant="small" color="muted">
          {t('team.errors.email_locked')}
        </Text>
      )}
    </Sheet>
  )
}
