import { isOverdue, validateSchedule } from '../office/rules'
import { addMinutes } from '../time'
import type { FieldErrors } from '../validation'
import type { NoticeInput, NoticeSummary } from './schemas'

const FEEDBACK_WINDOW_MINUTES = 7 * 24 * 60

export type NoticePhase = 'upcoming' | 'ongoing' | 'overdue' | 'resolved'

/** Clears the fields that do not apply to the input's `kind` and `scope`. */
export function normalizeNoticeInput(input: NoticeInput): NoticeInput {
  const { kind, scope } = input
  return {
    ...input,
    system: kind === 'announcement' ? null : input.system,
    startsAt: kind === 'works' ? input.startsAt : null,
    levels: scope === 'floors' ? [...new Set(input.levels)].sort((a, b) => a - b) : [],
    unitIds: scope === 'units' ? input.unitIds : []
  }
}

/** `input` must be normalized. */
export function validateNoticeInput(input: NoticeInput, now: string): FieldErrors {
  const errors = validateSchedule(input, now)
  if (input.kind === 'disruption' && input.system === null) errors.system = 'system_required'
  if (input.scope === 'floors' && input.levels.length === 0) errors.levels = 'levels_required'
  if (input.scope === 'units' && input.unitIds.length === 0) errors.unitIds = 'required'
  return errors
}

/** Only staff resolve works and disruptions: a passed expected end makes them `overdue`. */
export function getNoticePhase(
  notice: Pick<NoticeSummary, 'kind' | 'startsAt' | 'expectedEndAt' | 'resolvedAt'>,
  now: string
): NoticePhase {
  if (notice.resolvedAt !== null) return 'resolved'
  if (notice.startsAt !== null && notice.startsAt > now) return 'upcoming'
  const canBeOverdue = notice.kind !== 'announcement'
  return canBeOverdue && isOverdue(notice.expectedEndAt, now) ? 'overdue' : 'ongoing'
}

export function coversUnit(
  notice: Pick<NoticeSummary, 'scope' | 'units'>,
  unitId: string
): boolean {
  return notice.scope === 'tower' || notice.units.some(({ id }) => id === unitId)
}

/** "Working again?" is asked about disruptions that were resolved after the returned instant. */
export function getFeedbackCutoff(now: string): string {
  return addMinutes(now, -FEEDBACK_WINDOW_MINUTES)
}

export function isAwaitingFeedback({ resolvedAt, ownReport }: NoticeSummary, now: string): boolean {
  return resolvedAt !== null && resolvedAt > getFeedbackCutoff(now) && ownReport?.isWorking === null
}

/** Formats ascending `levels` as `4, 11–15`. */
export function formatLevelRanges(levels: number[]): string {
  const firstLevels = levels.filter((level) => !levels.includes(level - 1))
  const lastLevels = levels.filter((level) => !levels.includes(level + 1))
  return firstLevels
    .map((first, index) => (first === lastLevels[index] ? first : `${first}–${lastLevels[index]}`))
    .join(', ')
}
