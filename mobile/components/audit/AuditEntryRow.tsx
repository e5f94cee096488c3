import type { AuditEntry } from '@oriel/contract/audit/schemas'
import type { ReactNode } from 'react'

import { ListRow } from '@/components/common/ListRow'
import { Text } from '@/components/common/Text'
import { AUDIT_ENTITY_ICONS } from '@/constants/audit'
import { useAuditFormatter } from '@/hooks/audit'
import { useIsCompactLayout } from '@/hooks/theme'
import { useFormatter } from '@/hooks/tower'
import { joinDetails } from '@/lib/text'

type Props = { entry: AuditEntry; onPress: () => void }

export function AuditEntryRow({ entry, onPress }: Props): ReactNode {
  const formatter = useFormatter()
  const auditFormatter = useAuditFormatter()
  const isCompact = useIsCompactLayout()
  const status = auditFormatter.formatChanges(entry).find(({ field }) => field === 'status')
  const summary =
    entry.action === 'status_changed' && status ? status.to : auditFormatter.formatAction(entry)
  return (
    <ListRow
      icon={isCompact ? undefined : AUDIT_ENTITY_ICONS[entry.entity]}
      title={auditFormatter.formatTitle(entry)}
      subtitle={joinDetails(summary, auditFormatter.formatActor(entry))}
      trailing={
        <Text variant="caption" color="muted">
          {formatter.formatTime(entry.at)}
        </Text>
      }
      onPress={onPress}
    />
  )
}
