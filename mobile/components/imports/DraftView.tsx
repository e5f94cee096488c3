import { getImportStage } from '@oriel/contract/imports/rules'
import type { ImportDetail, ReadOptions } from '@oriel/contract/imports/schemas'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'

import { Callout } from '@/components/common/Callout'
import { Screen } from '@/components/common/Screen'
import { useUpdateImport } from '@/hooks/imports'
import { useIsWideLayout } from '@/hooks/theme'

import { ColumnsSheet } from './ColumnsSheet'
import { DiscardButton } from './DiscardButton'
import { DraftAction } from './DraftAction'
import { DraftHero } from './DraftHero'
import { ImportEffectsView } from './ImportEffectsView'
import { PreviewList } from './PreviewList'
import { ReadOptionsCard } from './ReadOptionsCard'

type Props = { draft: ImportDetail }

export function DraftView({ draft }: Props): ReactNode {
  const { t } = useTranslation()
  const isWide = useIsWideLayout()
  const [isMatchingColumns, setIsMatchingColumns] = useState(false)
  const update = useUpdateImport()
  const stage = getImportStage(draft)
  const hasRows = stage !== 'unmatched'
  const openColumns = (): void => setIsMatchingColumns(true)

  function checkRows(changes: Partial<ReadOptions> = {}): void {
    update.mutate({ params: { id: draft.id }, body: changes })
  }

  const summary = (
    <>
      {draft.failure && <Callout text={t(`imports.failures.${draft.failure}`)} />}
      <DraftHero draft={draft} />
      {stage === 'ready' && <ImportEffectsView detail={draft} />}
      <ReadOptionsCard draft={draft} onOpenColumns={openColumns} onChange={checkRows} />
    </>
  )

  return (
    <Screen
      title={draft.fileName}
      subtitle={t(`imports.kinds.${draft.kind}.title`)}
      actions={<DiscardButton importId={draft.id} />}
      footer={<DraftAction draft={draft} onOpenColumns={openColumns} />}
      scrolls={false}
      width={hasRows ? 'wide' : 'regular'}>
      <View className="flex-1 flex-row">
        {(isWide || !hasRows) && (
          <View className={hasRows ? 'w-[42%]' : 'flex-1'}>
            <ScrollView contentContainerClassName="gap-4 px-5 pb-5">{summary}</ScrollView>
          </View>
        )}
        {hasRows && (
          <View className="flex-1">
            <PreviewList
              // A new preview can lack the outcome or cause that the list is filtered by.
              key={draft.preview.hash}
              draft={draft}
              summary={isWide ? undefined : summary}
              isChecking={update.isPending}
              onCheck={checkRows}
            />
          </View>
        )}
      </View>
      {isMatchingColumns && (
        <ColumnsSheet draft={draft} onClose={() => setIsMatchingColumns(false)} />
      )}
    </Screen>
  )
}
