import { authRoutes } from '@oriel/contract/auth/routes'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Avatar } from '@/components/common/Avatar'
import { Card } from '@/components/common/Card'
import { FormScreen } from '@/components/common/FormScreen'
import { FormTextField } from '@/components/common/FormTextField'
import { ListRow } from '@/components/common/ListRow'
import { RowGroup } from '@/components/common/RowGroup'
import { Text } from '@/components/common/Text'
import { useSaveCallbacks, useSchemaForm } from '@/hooks/forms'
import { useAccessRole, useCurrentUser, useUpdateProfile } from '@/hooks/session'
import { useTower } from '@/hooks/tower'

export default function ProfileScreen(): ReactNode {
  const { t } = useTranslation()
  const user = useCurrentUser()
  const tower = useTower()
  const form = useSchemaForm(authRoutes.updateCurrentUser.body, {
    defaultValues: { name: user.name },
    draftKey: 'profile'
  })
  const update = useUpdateProfile(useSaveCallbacks(form))
  const submitForm = form.handleSubmit((body) => update.mutate({ body }))
  return (
    <FormScreen title={t('more.profile')} isSaving={update.isPending} onSubmit={submitForm}>
      <Card variant="hero" className="flex-row items-center gap-4">
        <Avatar name={user.name} size={56} isOnHero />
        <View className="flex-1">
          <Text variant="heading" color="on-hero">
            {user.name}
          </Text>
          <Text color="on-hero-muted">{t(`common.roles.${useAccessRole()}`)}</Text>
        </View>
      </Card>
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
          subtitle={t(user.companyName ? 'more.company' : 'more.building')}
        />
      </RowGroup>
    </FormScreen>
  )
}
