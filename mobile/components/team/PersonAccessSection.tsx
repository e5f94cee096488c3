import { type AccessRule, RULE_ZONES, type RuleZone } from '@oriel/contract/management/schemas'
import type { UserDetail } from '@oriel/contract/team/schemas'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { ListRow } from '@/components/common/ListRow'
import { QueryView } from '@/components/common/QueryView'
import { RowGroup } from '@/components/common/RowGroup'
import { Section } from '@/components/common/Section'
import { AccessRuleSheet } from '@/components/management/AccessRuleSheet'
import { ACCESS_ZONE_ICONS } from '@/constants/office'
import { useAccessRuleFormatter, useCompany, useManagementMutation } from '@/hooks/management'
import { useAccessRole } from '@/hooks/session'
import { joinDetails } from '@/lib/text'

type Props = { user: UserDetail; companyId: string }
type RowProps = { user: UserDetail; zone: RuleZone; companyRule?: AccessRule }

function ZoneRow({ user, zone, companyRule }: RowProps): ReactNode {
  const { t } = useTranslation()
  const formatRule = useAccessRuleFormatter()
  const isManager = useAccessRole() === 'management'
  const [isEditing, setIsEditing] = useState(false)
  const closeSheet = (): void => setIsEditing(false)
  const save = useManagementMutation('setAccessException', { onSuccess: closeSheet })
  const remove = useManagementMutation('deleteAccessException', { onSuccess: closeSheet })
  const exception = user.accessExceptions.find((rule) => rule.zone === zone)
  const params = { id: user.id, zone }
  return (
    <>
      <ListRow
        icon={ACCESS_ZONE_ICONS[zone]}
        tone={exception ? 'info' : 'neutral'}
        title={t(`office.zones.${zone}`)}
        subtitle={joinDetails(
          formatRule(exception ?? companyRule),
          exception && t('management.access.exception')
        )}
        onPress={isManager ? () => setIsEditing(true) : undefined}
      />
      {isEditing && (
        <AccessRuleSheet
          zone={zone}
          ownerName={user.name}
          rule={exception}
          inherited={{
            description: formatRule(companyRule),
            onSave: () => remove.mutate({ params })
          }}
          isSaving={save.isPending || remove.isPending}
          onSave={(body) => save.mutate({ params, body })}
          onClose={closeSheet}
        />
      )}
    </>
  )
}

export function PersonAccessSection({ user, companyId }: Props): ReactNode {
  const { t } = useTranslation()
  return (
    <Section title={t('management.access.title')}>
      <QueryView query={useCompany(companyId)}>
        {({ accessRules }) => (
          <RowGroup>
            {RULE_ZONES.map((zone) => (
              <ZoneRow
                key={zone}
                user={user}
                zone={zone}
                companyRule={accessRules.find((rule) => rule.zone === zone)}
              />
            ))}
          </RowGroup>
        )}
      </QueryView>
    </Section>
  )
}
