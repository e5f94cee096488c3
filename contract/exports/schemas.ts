import { z } from 'zod'

import { dateSchema } from '../fields'

/** Exports of the current state. They ignore the date range. */
export const DIRECTORY_EXPORT_KINDS = ['people', 'staff', 'units'] as const
export const ACTIVITY_EXPORT_KINDS = ['requests', 'bookings', 'visits'] as const
export const EXPORT_KINDS = [...DIRECTORY_EXPORT_KINDS, ...ACTIVITY_EXPORT_KINDS] as const
export type ExportKind = (typeof EXPORT_KINDS)[number]

/** Inclusive dates in tower time. A missing bound leaves that end open. */
export const exportRangeSchema = z
  .object({ from: dateSchema.optional(), to: dateSchema.optional() })
  .refine(({ from, to }) => !from || !to || from <= to, {
    path: ['to'],
    error: 'export_range_reversed'
  })
export type ExportRange = z.infer<typeof exportRangeSchema>

export function getExportFileName(kind: ExportKind, date: string): string {
  return `${kind}-${date}.csv`
}
