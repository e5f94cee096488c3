import { USER_EDITOR_ROLES, type UserDetail } from '@oriel/contract/team/schemas'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/Button'
import { IconButton } from '@/components/common/IconButton'
import { QueryView } from '@/components/common/QueryView'
import { Screen } from '@/components/common/Screen'
import { Skeleton } from '@/components/common/Skeleton'
import { EditPersonSheet } from '@/components/team/EditPersonSheet'
import { ErasureSection } from '@/components/team/ErasureSection'
import { LeaverButton } from '@/components/team/LeaverButton'
import { PersonAccessSection } from '@/components/team/PersonAccessSection'
import { PersonCard } from '@/components/team/PersonCard'
import { RoleSection } from '@/components/team/RoleSection'
import { WelcomeCallout } from '@/components/team/WelcomeCallout'
import { useStartConversation } from '@/hooks/chat/inbox'
import { useAppNavigation } from '@/hooks/navigation'
import { useAccessRole, useCurrentUser } from '@/hooks/session'
import { useUser } from '@/hooks/team'

type Props = { userId: string; isPane?: boolean }

function MessageButton({ userId }: Props): ReactNode {
  const { t } = useTranslation()
  const start = useStartConversation()
  return (
    <Button
      label={t('team.person.message')}
      icon="chatbubbles-outline"
      isLoading={start.isPending}
      onPress={() => start.mutate({ body: { userId } })}
    />
  )
}

function EditButton({ user }: { user: UserDetail }): ReactNode {
  const { t } = useTranslation()
  const [isEditing, setIsEditing] = useState(false)
  return (
    <>
      <IconButton
        icon="create-outline"
        label={t('team.person.edit')}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <EditPersonSheet user={user} onClose={() => setIsEditing(false)} />}
    </>
  )
}

export default function PersonScreen({ userId, isPane }: Props): ReactNode {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const isStaff = useCurrentUser().role === 'staff'
  const canEdit = USER_EDITOR_ROLES.includes(useAccessRole())
  const query = useUser(userId)
  const activeUser = query.data?.deactivatedAt ? undefined : query.data

  function closeScreen(): void {
    if (isPane) navigation.setParams({ userId: undefined })
    else navigation.goBack()
  }

  return (
    <Screen
      variant={isPane ? 'pane' : 'bar'}
      title={t('team.person.title')}
      query={query}
      actions={canEdit && activeUser && <EditButton user={activeUser} />}
      footer={isStaff && activeUser?.companyId && <MessageButton userId={userId} />}>
      <QueryView query={query} skeleton={<Skeleton hasHero />}>
        {(user) => (
          <>
            <PersonCard user={user} />
            {user.deactivatedAt ? (
              <ErasureSection user={user} />
            ) : (
              <>
                {!user.emailVerified && <WelcomeCallout user={user} />}
                <RoleSection user={user} canEdit={canEdit} />
                {user.companyId !== null && (
                  <PersonAccessSection user={user} companyId={user.companyId} />
                )}
                {canEdit && <LeaverButton user={user} onRemoved={closeScreen} />}
              </>
            )}
          </>
        )}
      </QueryView>
    </Screen>
  )
}
