import { AUDIT_ENTITIES, type AuditEntity, type AuditEntry } from '@oriel/contract/audit/schemas'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { AuditEntryDetail } from '@/components/audit/AuditEntryDetail'
import { AuditEntryList } from '@/components/audit/AuditEntryList'
import { AuditFilterChips, type AuditScope } from '@/components/audit/AuditFilterChips'
import { Screen } from '@/components/common/Screen'
import { SearchField } from '@/components/common/SearchField'
import { Sheet } from '@/components/common/Sheet'
import { SplitView } from '@/components/common/SplitView'
import { useAuditEntries, useAuditFormatter } from '@/hooks/audit'
import { useAppNavigation } from '@/hooks/navigation'
import { useSearchTerm } from '@/hooks/search'
import { useIsWideLayout } from '@/hooks/theme'

type Props = { entity?: AuditEntity }

export default function AuditLogScreen({ entity: entityParam }: Props): ReactNode {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const isWide = useIsWideLayout()
  const auditFormatter = useAuditFormatter()
  const [searchText, setSearchText] = useState('')
  const [scope, setScope] = useState<AuditScope>()
  const [selectedId, setSelectedId] = useState<number>()

  const entity = AUDIT_ENTITIES.find((name) => name === entityParam)
  const search = auditFormatter.toLabelSearch(useSearchTerm(searchText))
  const query = useAuditEntries({ search, entity, ...scope?.filter })
  const selectedEntry = query.data?.find(({ id }) => id === selectedId)
  const paneEntry = isWide ? (selectedEntry ?? query.data?.[0]) : undefined

  function applyScope(newScope: AuditScope): void {
    setScope(newScope)
    setSearchText('')
    navigation.setParams({ entity: undefined })
    if (!isWide) setSelectedId(undefined)
  }

  function renderDetail(entry: AuditEntry): ReactNode {
    return <AuditEntryDetail entry={entry} onSelectScope={applyScope} />
  }

  const toolbar = (
    <>
      <SearchField label={t('audit.search')} value={searchText} onChange={setSearchText} />
      <AuditFilterChips
        entity={entity}
        scope={scope}
        onChangeEntity={(value) => navigation.setParams({ entity: value })}
        onClearScope={() => setScope(undefined)}
      />
    </>
  )

  return (
    <SplitView
      primary="list"
      list={
        <Screen title={t('audit.title')} query={query} toolbar={toolbar} scrolls={false}>
          <AuditEntryList
            // Resets the scroll position when a different result arrives.
            key={query.data?.[0]?.id}
            query={query}
            isFiltered={Boolean(search || entity || scope)}
            selectedId={paneEntry?.id}
            onSelect={setSelectedId}
          />
          {!isWide && selectedEntry && (
            <Sheet
              title={auditFormatter.formatTitle(selectedEntry)}
              onClose={() => setSelectedId(undefined)}>
              {renderDetail(selectedEntry)}
            </Sheet>
          )}
        </Screen>
      }
      detail={
        paneEntry && (
          <Screen variant="pane" title={auditFormatter.formatTitle(paneEntry)}>
            {renderDetail(paneEntry)}
          </Screen>
        )
      }
    />
  )
}
