import { getImportStage, listMissingFields } from '@oriel/contract/imports/rules'
import { type ImportDetail, ROW_OUTCOMES, type RowOutcome } from '@oriel/contract/imports/schemas'
import type { TFunction } from 'i18next'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Card } from '@/components/common/Card'
import { Text } from '@/components/common/Text'
import { ROW_OUTCOME_TONES } from '@/constants/imports'
import { PALETTES, TONE_STYLES } from '@/constants/theme'

type Props = { draft: ImportDetail }

/** Keeps a segment visible when its outcome has one row among thousands. */
const MIN_SEGMENT_WIDTH = 8

/** The hero is dark in both themes. */
function getOutcomeColor(outcome: RowOutcome): string {
  return PALETTES.dark[TONE_STYLES[ROW_OUTCOME_TONES[outcome]].color]
}

function getVerdict(t: TFunction, draft: ImportDetail): { title: string; body: string } {
  const stage = getImportStage(draft)
  if (stage === 'unmatched') {
    const fields = listMissingFields(draft.kind, draft.mapping)
      .map((field) => t(`imports.fields.${field}`))
      .join(', ')
    return {
      title: t('imports.verdicts.unmatched.title'),
      body: t('imports.verdicts.unmatched.body', { fields })
    }
  }
  if (stage === 'refused') {
    const count = draft.preview.counts.refused
    return {
      title: t('imports.verdicts.refused.title', { count }),
      body: t('imports.verdicts.refused.body')
    }
  }
  const key = stage === 'unchanged' ? stage : 'ready'
  return { title: t(`imports.verdicts.${key}.title`), body: t(`imports.verdicts.${key}.body`) }
}

function OutcomeBar({ draft }: Props): ReactNode {
  const { t } = useTranslation()
  const { counts } = draft.preview
  const outcomes = ROW_OUTCOMES.filter((outcome) => counts[outcome] > 0)
  return (
    <View className="gap-2.5 pt-3">
      <View aria-hidden className="flex-row gap-1">
        {outcomes.map((outcome) => (
          <View
            key={outcome}
            className="h-2 rounded-full"
            style={{
              flexGrow: counts[outcome],
              flexBasis: MIN_SEGMENT_WIDTH,
              backgroundColor: getOutcomeColor(outcome)
            }}
          />
        ))}
      </View>
      <View className="flex-row flex-wrap gap-x-3.5 gap-y-1">
        {outcomes.map((outcome) => (
          <View key={outcome} className="flex-row items-center gap-1.5">
            <View
              className="h-[7px] w-[7px] rounded-full"
              style={{ backgroundColor: getOutcomeColor(outcome) }}
            />
            <Text variant="label" color="on-hero">
              {t(`imports.counts.${outcome}`, { total: counts[outcome] })}
            </Text>
          </View>
        ))}
      </View>
    </View>
  )
}

export function DraftHero({ draft }: Props): ReactNode {
  const { t } = useTranslation()
  const { title, body } = getVerdict(t, draft)
  return (
    <Card variant="hero" className="gap-1">
      <Text role="heading" aria-level={2} variant="heading" color="on-hero">
        {title}
      </Text>
      <Text color="on-hero-muted">{body}</Text>
      {getImportStage(draft) !== 'unmatched' && <OutcomeBar draft={draft} />}
    </Card>
  )
}
