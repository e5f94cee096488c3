import { type CompanyDetail, RULE_ZONES, type RuleZone } from '@oriel/contract/management/schemas'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { ListRow } from '@/components/common/ListRow'
import { RowGroup } from '@/components/common/RowGroup'
import { Section } from '@/components/common/Section'
import { Text } from '@/components/common/Text'
import { ACCESS_ZONE_ICONS } from '@/constants/office'
import { useAccessRuleFormatter, useManagementMutation } from '@/hooks/management'

import { AccessRuleSheet } from './AccessRuleSheet'

type Props = { company: CompanyDetail }

export function CompanyAccessSection({ company: { id, name, accessRules } }: Props): ReactNode {
  const { t } = useTranslation()
  const formatRule = useAccessRuleFormatter()
  const [editedZone, setEditedZone] = useState<RuleZone>()
  const closeSheet = (): void => setEditedZone(undefined)
  const save = useManagementMutation('setCompanyAccessRule', { onSuccess: closeSheet })
  return (
    <Section title={t('management.access.title')}>
      <RowGroup>
        {RULE_ZONES.map((zone) => (
          <ListRow
            key={zone}
            icon={ACCESS_ZONE_ICONS[zone]}
            title={t(`office.zones.${zone}`)}
            subtitle={formatRule(accessRules.find((rule) => rule.zone === zone))}
            onPress={() => setEditedZone(zone)}
          />
        ))}
      </RowGroup>
      <Text variant="small" color="muted">
        {t('management.access.companyNote')}
      </Text>
      {editedZone && (
        <AccessRuleSheet
          zone={editedZone}
          ownerName={name}
          rule={accessRules.find((rule) => rule.zone === editedZone)}
          isSaving={save.isPending}
          onSave={(body) => save.mutate({ params: { id, zone: editedZone }, body })}
          onClose={closeSheet}
        />
      )}
    </Section>
  )
}
