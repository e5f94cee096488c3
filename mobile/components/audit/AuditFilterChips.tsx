import { AUDIT_ENTITIES, type AuditEntity } from '@oriel/contract/audit/schemas'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Chip } from '@/components/common/Chip'
import { ChipRow } from '@/components/common/ChipRow'
import { OptionSheet } from '@/components/common/OptionSheet'
import { AUDIT_ENTITY_ICONS } from '@/constants/audit'

/** Restricts the log to one record or one actor. */
export type AuditScope = { label: string; filter: { entityId: string } | { actorId: string } }

type Props = {
  entity?: AuditEntity
  scope?: AuditScope
  onChangeEntity: (entity: AuditEntity | undefined) => void
  onClearScope: () => void
}

export function AuditFilterChips({
  entity,
  scope,
  onChangeEntity,
  onClearScope
}: Props): ReactNode {
  const { t } = useTranslation()
  const [isOpen, setIsOpen] = useState(false)
  const options = AUDIT_ENTITIES.map((value) => ({
    value,
    title: t(`audit.entities.${value}`),
    icon: AUDIT_ENTITY_ICONS[value]
  })).sort((first, second) => first.title.localeCompare(second.title))

  return (
    <>
      <ChipRow wraps>
        <Chip
          icon="options-outline"
          label={t(entity ? `audit.entities.${entity}` : 'audit.allKinds')}
          isSelected={entity !== undefined}
          onPress={() => setIsOpen(true)}
        />
        {scope && <Chip icon="close" label={scope.label} isSelected onPress={onClearScope} />}
      </ChipRow>
      {isOpen && (
        <OptionSheet<AuditEntity | 'all'>
          title={t('audit.kind')}
          options={[
            { value: 'all', title: t('audit.allKinds'), icon: 'albums-outline' },
            ...options
          ]}
          value={entity ?? 'all'}
          onChange={(value) => onChangeEntity(value === 'all' ? undefined : value)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  )
}
