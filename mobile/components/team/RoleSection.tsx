import { DESKS } from '@oriel/contract/roles'
import type { UserChanges, UserDetail } from '@oriel/contract/team/schemas'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { ConfirmSheet } from '@/components/common/ConfirmSheet'
import { OptionRow } from '@/components/common/OptionRow'
import { RowGroup } from '@/components/common/RowGroup'
import { Section } from '@/components/common/Section'
import { SwitchRow } from '@/components/common/SwitchRow'
import { DESK_ICONS } from '@/constants/icons'
import { useAppNavigation } from '@/hooks/navigation'
import { useCurrentUser } from '@/hooks/session'
import { useTeamMutation } from '@/hooks/team'
import { showSuccessToast } from '@/lib/toast'

import { AffiliationRow } from './AffiliationRow'

type Props = { user: UserDetail; canEdit: boolean }

export function RoleSection({ user, canEdit }: Props): ReactNode {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const isViewer = useCurrentUser().id === user.id
  const [unconfirmedChanges, setUnconfirmedChanges] = useState<UserChanges>()
  const update = useTeamMutation('updateUser', {
    onSuccess() {
      // The new role may have no access to this screen.
      if (isViewer) navigation.popToTop()
      showSuccessToast(t('common.saved'))
    }
  })

  function saveRole(body: UserChanges): void {
    setUnconfirmedChanges(undefined)
    update.mutate({ params: { id: user.id }, body })
  }

  function changeRole(changes: UserChanges): void {
    // Users cannot take their own role back, and a new manager can remove every other one.
    if (isViewer || changes.staffDesk === 'management') setUnconfirmedChanges(changes)
    else saveRole(changes)
  }

  const confirmation = isViewer ? 'stepDown' : 'promote'
  const { role, staffDesk } = update.isPending ? { ...user, ...update.variables.body } : user
  const canChangeDesk = canEdit && role === 'staff' && !user.isLastInRole

  return (
    <Section title={t(role === 'staff' ? 'team.role.desk' : 'management.company')}>
      <RowGroup>
        {canChangeDesk ? (
          DESKS.map((desk) => (
            <OptionRow
              key={desk}
              icon={DESK_ICONS[desk]}
              title={t(`common.desks.${desk}`)}
              subtitle={t(`team.role.descriptions.${desk}`)}
              isSelected={desk === staffDesk}
              onPress={() => desk !== staffDesk && changeRole({ staffDesk: desk })}
            />
          ))
        ) : (
          <AffiliationRow user={user} />
        )}
        {canEdit && role !== 'staff' && (
          <SwitchRow
            icon="shield-checkmark-outline"
            title={t('common.roles.admin')}
            subtitle={t('team.role.descriptions.admin')}
            value={role === 'admin'}
            disabled={user.isLastInRole || update.isPending}
            onChange={(isAdmin) => changeRole({ role: isAdmin ? 'admin' : 'member' })}
          />
        )}
      </RowGroup>
      {unconfirmedChanges && (
        <ConfirmSheet
          title={t(`team.role.${confirmation}.title`)}
          body={t(`team.role.${confirmation}.body`)}
          confirmLabel={t(`team.role.${confirmation}.confirm`)}
          isDestructive={isViewer}
          onConfirm={() => saveRole(unconfirmedChanges)}
          onClose={() => setUnconfirmedChanges(undefined)}
        />
      )}
    </Section>
  )
}
