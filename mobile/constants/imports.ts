import type { ImportStage } from '@oriel/contract/imports/rules'
import type { ImportKind, RowOutcome } from '@oriel/contract/imports/schemas'

import type { IconName } from './icons'
import type { Tone } from './theme'

/** Android and Windows report a CSV file under several of these types. */
export const IMPORT_MIME_TYPES = [
  'text/csv',
  'text/comma-separated-values',
  'text/tab-separated-values',
  'text/plain',
  'application/vnd.ms-excel',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet'
]

export const IMPORT_KIND_ICONS: Record<ImportKind, IconName> = {
  companies: 'business-outline',
  people: 'people-outline'
}

export const IMPORT_STAGE_TONES: Record<ImportStage, Tone> = {
  unmatched: 'warn',
  refused: 'bad',
  unchanged: 'neutral',
  ready: 'info',
  applying: 'warn',
  applied: 'good'
}

export const ROW_OUTCOME_TONES: Record<RowOutcome, Tone> = {
  refused: 'bad',
  added: 'good',
  changed: 'info',
  unchanged: 'neutral'
}
