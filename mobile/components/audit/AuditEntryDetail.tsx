import type { AuditEntry } from '@oriel/contract/audit/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Avatar } from '@/components/common/Avatar'
import { Card } from '@/components/common/Card'
import { ListRow } from '@/components/common/ListRow'
import { RowGroup } from '@/components/common/RowGroup'
import { StatusBadge } from '@/components/common/StatusBadge'
import { AUDIT_ACTION_TONES } from '@/constants/audit'
import { useAuditFormatter } from '@/hooks/audit'

import { AuditChangeRow } from './AuditChangeRow'
import type { AuditScope } from './AuditFilterChips'

type Props = { entry: AuditEntry; onSelectScope: (scope: AuditScope) => void }

export function AuditEntryDetail({ entry, onSelectScope }: Props): ReactNode {
  const { t } = useTranslation()
  const auditFormatter = useAuditFormatter()
  const { entityId, actorId } = entry
  const title = auditFormatter.formatTitle(entry)
  const actorName = auditFormatter.formatActor(entry)
  const changes = auditFormatter.formatChanges(entry)
  return (
    <>
      <StatusBadge
        label={auditFormatter.formatAction(entry)}
        tone={AUDIT_ACTION_TONES[entry.action]}
      />
      <Card className="!py-1">
        <RowGroup>
          <ListRow
            leading={actorId ? <Avatar name={actorName} /> : <Avatar icon="cog-outline" />}
            title={actorName}
            subtitle={auditFormatter.formatInstant(entry.at)}
          />
          {changes.map((change) => (
            <AuditChangeRow key={change.field} change={change} />
          ))}
        </RowGroup>
      </Card>
      <RowGroup>
        {entityId !== null && (
          <ListRow
            icon="time-outline"
            title={t('audit.recordHistory')}
            onPress={() => onSelectScope({ label: title, filter: { entityId } })}
          />
        )}
        {actorId !== null && (
          <ListRow
            icon="person-outline"
            title={t('audit.actorHistory', { name: actorName })}
            onPress={() =>
              onSelectScope({ label: t('audit.byActor', { name: actorName }), filter: { actorId } })
            }
          />
        )}
      </RowGroup>
    </>
  )
}
