import { authRoutes } from '@oriel/contract/auth/routes'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/Button'
import { FormTextField } from '@/components/common/FormTextField'
import { ListRow } from '@/components/common/ListRow'
import { RowGroup } from '@/components/common/RowGroup'
import { Screen } from '@/components/common/Screen'
import { useSchemaForm } from '@/hooks/forms'
import { useAppNavigation } from '@/hooks/navigation'
import { useAccessRole, useCurrentUser, useUpdateProfile } from '@/hooks/session'
import { useTower } from '@/hooks/tower'
import { showSuccessToast } from '@/lib/toast'

export default function ProfileScreen(): ReactNode {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const user = useCurrentUser()
  const tower = useTower()
  const form = useSchemaForm(authRoutes.updateCurrentUser.body, {
    defaultValues: { name: user.name },
    draftKey: 'profile'
  })
  const update = useUpdateProfile({
    onError: form.showServerErrors,
    onSuccess() {
      form.clearDraft()
      navigation.goBack()
      showSuccessToast(t('common.saved'))
    }
  })
  const submitForm = form.handleSubmit((body) => update.mutate({ body }))
  return (
    <Screen
      title={t('more.profile')}
      footer={
        <Button label={t('common.save')} isLoading={update.isPending} onPress={submitForm} />
      }>
      <FormTextField
        control={form.control}
        name="name"
        label={t('more.name')}
        hint={t('more.nameHint')}
        icon="person-outline"
        autoComplete="name"
      />
      <RowGroup>
        <ListRow icon="mail-outline" title={user.email} subtitle={t('auth.email')} />
        <ListRow
          icon="business-outline"
          title={user.companyName ?? tower.name}
          subtitle={t(`common.roles.${useAccessRole()}`)}
        />
      </RowGroup>
    </Screen>
  )
}
