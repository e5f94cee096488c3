import { z } from 'zod'

import { defineErrors } from '../errors'
import { idSchema, instantSchema, requiredTextSchema, textSchema } from '../fields'
import { unitIdsSchema, unitReferenceSchema } from '../office/schemas'
import { deskSchema } from '../roles'

/** In order of urgency. */
export const NOTICE_KINDS = ['disruption', 'works', 'announcement'] as const
export type NoticeKind = (typeof NOTICE_KINDS)[number]

export const BUILDING_SYSTEMS = ['climate', 'power', 'water', 'lifts', 'access', 'network'] as const
export type BuildingSystem = (typeof BUILDING_SYSTEMS)[number]

export const NOTICE_SCOPES = ['units', 'floors', 'tower'] as const
export type NoticeScope = (typeof NOTICE_SCOPES)[number]

/** `current` is the open notices, and the resolved ones that wait for the reader's feedback. */
export const NOTICE_VIEWS = ['current', 'resolved'] as const
export type NoticeView = (typeof NOTICE_VIEWS)[number]

export const NOTICE_TITLE_MAX_LENGTH = 80
export const NOTICE_BODY_MAX_LENGTH = 2000
const MAX_SELECTED_LEVELS = 250

export const noticeErrors = defineErrors({
  notice_resolved: [409, 'This notice is already resolved'],
  notice_not_resolved: [409, 'This disruption is not resolved yet'],
  notice_not_disruption: [409, 'Only a disruption can be reported'],
  notice_not_reported: [409, 'You did not report this disruption']
})

export const noticeSummarySchema = z.object({
  id: z.string(),
  kind: z.enum(NOTICE_KINDS),
  system: z.enum(BUILDING_SYSTEMS).nullable(),
  title: z.string(),
  desk: deskSchema,
  scope: z.enum(NOTICE_SCOPES),
  levels: z.array(z.int()),
  /** The addressed units that the reader can see. Empty if `scope` is `tower`. */
  units: z.array(unitReferenceSchema),
  startsAt: z.string().nullable(),
  expectedEndAt: z.string().nullable(),
  createdAt: z.string(),
  updatedAt: z.string(),
  resolvedAt: z.string().nullable(),
  /** The reader's "Affects me too". `isWorking` is their answer to "Working again?". */
  ownReport: z.object({ unitId: z.string(), isWorking: z.boolean().nullable() }).nullable(),
  /** The number of users who reported the disruption. Null for tenants. */
  reportCount: z.int().nullable()
})
export type NoticeSummary = z.infer<typeof noticeSummarySchema>

export const unitReportCountSchema = z.object({ unitId: z.string(), reportCount: z.int() })
export type UnitReportCount = z.infer<typeof unitReportCountSchema>

export const unitReportsSchema = unitReportCountSchema.extend({
  unitNumber: z.string(),
  companyName: z.string(),
  workingCount: z.int(),
  brokenCount: z.int()
})
export type UnitReports = z.infer<typeof unitReportsSchema>

export const noticeSchema = noticeSummarySchema.extend({
  body: z.string(),
  resolutionNote: z.string(),
  /** Newest first. */
  updates: z.array(
    z.object({ id: z.string(), body: z.string(), desk: deskSchema, at: z.string() })
  ),
  /** Empty for tenants. */
  reportsByUnit: z.array(unitReportsSchema)
})
export type Notice = z.infer<typeof noticeSchema>

export const noticeInputSchema = z.object({
  id: idSchema.optional(),
  kind: z.enum(NOTICE_KINDS),
  /** Required for a disruption, optional for works, and ignored for an announcement. */
  system: z.enum(BUILDING_SYSTEMS).nullable().default(null),
  title: requiredTextSchema(NOTICE_TITLE_MAX_LENGTH),
  body: textSchema(NOTICE_BODY_MAX_LENGTH).default(''),
  /** Selects which of `unitIds` and `levels` applies. */
  scope: z.enum(NOTICE_SCOPES),
  levels: z.array(z.int32()).max(MAX_SELECTED_LEVELS).default([]),
  unitIds: unitIdsSchema.default([]),
  /** For works only. Null means that they have started. */
  startsAt: instantSchema.nullable().default(null),
  /** An announcement is closed at this time. For the other kinds, the desk is alerted. */
  expectedEndAt: instantSchema.nullable().default(null)
})
export type NoticeInput = z.output<typeof noticeInputSchema>

export const noticeUpdateInputSchema = z.object({
  id: idSchema.optional(),
  body: requiredTextSchema(NOTICE_BODY_MAX_LENGTH),
  /** Undefined keeps the stored value. */
  expectedEndAt: instantSchema.nullable().optional()
})
export type NoticeUpdateInput = z.output<typeof noticeUpdateInputSchema>

export const noticeResolutionSchema = z.object({
  note: textSchema(NOTICE_BODY_MAX_LENGTH).default('')
})
