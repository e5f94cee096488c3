import { z } from 'zod'

import { DECIMAL_SEPARATORS } from '../decimals'
import { defineErrors } from '../errors'
import { idSchema, localeSchema, requiredTextSchema, textSchema } from '../fields'

export const IMPORT_MAX_BYTES = 10 * 1024 * 1024
export const IMPORT_MAX_UNPACKED_BYTES = 100 * 1024 * 1024
export const IMPORT_MAX_ROWS = 50_000
export const IMPORT_MAX_COLUMNS = 200
export const IMPORT_DRAFT_RETENTION_DAYS = 7
export const WELCOME_MAILS_PER_MINUTE = 60

export const importErrors = defineErrors({
  import_file_too_large: [413, 'The file is larger than 10 MB'],
  import_workbook_too_large: [413, 'The workbook is larger than 100 MB once unpacked'],
  import_too_many_rows: [413, 'The file has more than 50,000 rows'],
  import_too_many_columns: [413, 'The file has more than 200 columns'],
  import_not_text: [400, 'The file is neither UTF-8 text nor an .xlsx workbook'],
  import_workbook_unreadable: [400, 'The file is damaged or is not an .xlsx workbook'],
  import_misplaced_quote: [400, 'A quotation mark is misplaced or not closed'],
  import_header_missing: [400, 'The file has no row of column names'],
  import_no_rows: [400, 'The file has no rows to import'],
  import_sheet_ambiguous: [400, 'Several sheets of the workbook have the same kind of columns'],
  import_not_draft: [409, 'This import has already been started'],
  import_not_ready: [409, 'The import has unmatched columns or refused rows'],
  import_not_applied: [409, 'Welcome mails can be sent once the import is complete'],
  import_preview_outdated: [409, 'The preview has changed; check it again'],
  import_in_progress: [409, 'Another import is running']
})

export const IMPORT_KINDS = ['companies', 'people'] as const
export const importKindSchema = z.enum(IMPORT_KINDS)
export type ImportKind = z.infer<typeof importKindSchema>

export const IMPORT_STATUSES = ['draft', 'applying', 'applied'] as const

/** Why a started import became a draft again, with nothing written. */
export const IMPORT_FAILURES = ['outdated', 'error'] as const

export const ROW_OUTCOMES = ['refused', 'added', 'changed', 'unchanged'] as const
export type RowOutcome = (typeof ROW_OUTCOMES)[number]

export const DATE_ORDERS = ['day_first', 'month_first'] as const
export type DateOrder = (typeof DATE_ORDERS)[number]

/** A row's parsed cells. An empty cell is absent, and leaves the stored value unchanged. */
const rowValuesSchema = z
  .object({
    /** Null for a unit that the file calls vacant. */
    companyName: z.string().nullable(),
    unitNumber: z.string(),
    level: z.int(),
    areaM2: z.number(),
    /** The total of the unit's verandas of that type. Zero removes them. */
    coveredVerandaM2: z.number(),
    openVerandaM2: z.number(),
    leaseStart: z.string(),
    /** Null for a lease that the file calls open-ended. */
    leaseEnd: z.string().nullable(),
    legalName: z.string(),
    billingAddress: z.string(),
    billingEmail: z.string(),
    vatId: z.string(),
    name: z.string(),
    firstName: z.string(),
    lastName: z.string(),
    email: z.string(),
    role: z.enum(['member', 'admin']),
    locale: localeSchema
  })
  .partial()
export type RowValues = z.infer<typeof rowValuesSchema>

const importFieldSchema = rowValuesSchema.keyof()
export type ImportField = keyof RowValues

export const AREA_FIELDS = ['areaM2', 'coveredVerandaM2', 'openVerandaM2'] as const
export const UNIT_DETAIL_FIELDS = ['level', ...AREA_FIELDS, 'leaseStart', 'leaseEnd'] as const
export const COMPANY_DETAIL_FIELDS = [
  'legalName',
  'billingAddress',
  'billingEmail',
  'vatId'
] as const

export const IMPORT_FIELDS: Record<ImportKind, readonly ImportField[]> = {
  companies: ['companyName', 'unitNumber', ...UNIT_DETAIL_FIELDS, ...COMPANY_DETAIL_FIELDS],
  people: ['name', 'firstName', 'lastName', 'email', 'companyName', 'role', 'locale']
}

const columnIndexSchema = z
  .int()
  .min(0)
  .max(IMPORT_MAX_COLUMNS - 1)

/** Maps a field to the zero-based index of its column. */
const columnMappingSchema = z.partialRecord(importFieldSchema, columnIndexSchema)
export type ColumnMapping = z.infer<typeof columnMappingSchema>

/** The two formats apply to ambiguous cells only. Null infers them from the other cells. */
const readOptionsSchema = z.object({
  mapping: columnMappingSchema,
  decimalSeparator: z.enum(DECIMAL_SEPARATORS).nullable(),
  dateOrder: z.enum(DATE_ORDERS).nullable()
})
export type ReadOptions = z.infer<typeof readOptionsSchema>

export const readOptionChangesSchema = readOptionsSchema.partial()

const refusalCauseSchema = z.object({
  /** Absent for a cause that concerns the whole row. */
  field: importFieldSchema.optional(),
  /** A field error code, such as `required` or `too_long:80`. */
  code: textSchema(60)
})
export type RefusalCause = z.infer<typeof refusalCauseSchema>

const rowProblemSchema = refusalCauseSchema.extend({
  cellText: z.string().optional(),
  /** The earlier row that this one repeats or contradicts. */
  otherRowNumber: z.int().optional()
})
export type RowProblem = z.infer<typeof rowProblemSchema>

export const importRowSchema = z.object({
  /** The row's number as a spreadsheet shows it. */
  id: z.int(),
  outcome: z.enum(ROW_OUTCOMES),
  values: rowValuesSchema,
  changes: z.record(z.string(), z.object({ from: z.unknown(), to: z.unknown() })),
  problems: z.array(rowProblemSchema)
})
export type ImportRow = z.infer<typeof importRowSchema>

export const rowFilterSchema = refusalCauseSchema
  .extend({ outcome: z.enum(ROW_OUTCOMES) })
  .partial()
export type RowFilter = z.infer<typeof rowFilterSchema>

const importEffectsSchema = z
  .object({
    newCompanyCount: z.int(),
    newUnitCount: z.int(),
    /** Present if a unit lies above the tower's top floor. */
    newFloorCount: z.int(),
    companiesWithoutAdminCount: z.int()
  })
  .partial()
export type ImportEffects = z.infer<typeof importEffectsSchema>

const importPreviewSchema = z.object({
  /** Identifies the planned result. An import is applied only while its hash is unchanged. */
  hash: z.string(),
  counts: z.record(z.enum(ROW_OUTCOMES), z.int()),
  causes: z.array(refusalCauseSchema.extend({ rowCount: z.int() })),
  effects: importEffectsSchema
})
export type ImportPreview = z.infer<typeof importPreviewSchema>

export const importSummarySchema = readOptionsSchema.extend({
  id: z.string(),
  kind: importKindSchema,
  status: z.enum(IMPORT_STATUSES),
  fileName: z.string(),
  rowCount: z.int(),
  preview: importPreviewSchema,
  progressPercent: z.int(),
  createdAt: z.string(),
  appliedAt: z.string().nullable()
})
export type ImportSummary = z.infer<typeof importSummarySchema>

const importColumnSchema = z.object({ title: z.string(), sample: z.string() })
export type ImportColumn = z.infer<typeof importColumnSchema>

const welcomeMailProgressSchema = z.object({
  isSending: z.boolean(),
  /** The people whom the import added and who have not left since. */
  recipientCount: z.int(),
  /** The recipients whose mail has not been queued yet. */
  waitingCount: z.int(),
  sentCount: z.int()
})
export type WelcomeMailProgress = z.infer<typeof welcomeMailProgressSchema>

export const importDetailSchema = importSummarySchema.extend({
  /** Null unless the workbook has several sheets with content. */
  sheetName: z.string().nullable(),
  columns: z.array(importColumnSchema),
  failure: z.enum(IMPORT_FAILURES).nullable(),
  welcomeMails: welcomeMailProgressSchema
})
export type ImportDetail = z.infer<typeof importDetailSchema>

export const newImportSchema = z.object({
  id: idSchema.optional(),
  kind: importKindSchema,
  fileName: requiredTextSchema(255),
  /** A draft to delete. If it has the same column titles, its read options are kept. */
  replacesId: idSchema.optional()
})
export type NewImport = z.output<typeof newImportSchema>
