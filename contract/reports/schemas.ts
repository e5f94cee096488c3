import { z } from 'zod'

import { REQUEST_TYPES } from '../requests/schemas'
import { deskSchema } from '../roles'

/** The last 7 days, 30 days, 13 weeks or 12 months, including the current one. */
export const REPORT_PERIODS = ['week', 'month', 'quarter', 'year'] as const
export type ReportPeriod = (typeof REPORT_PERIODS)[number]
export const DEFAULT_REPORT_PERIOD: ReportPeriod = 'month'

const durationStatsSchema = z.object({
  count: z.int(),
  /** Null if `count` is 0. */
  medianSeconds: z.number().nullable()
})
export type DurationStats = z.infer<typeof durationStatsSchema>

const durationSeriesSchema = z.object({
  total: durationStatsSchema,
  byBucket: z.array(durationStatsSchema)
})

const roomUseSchema = z.object({ bookedMinutes: z.number(), openMinutes: z.number() })
export type RoomUse = z.infer<typeof roomUseSchema>

const occupancySchema = z.object({
  unitCount: z.int(),
  leasedUnitCount: z.int(),
  areaM2: z.number(),
  leasedAreaM2: z.number(),
  /** The leased area whose lease ends within 12 months, or has ended. */
  expiringAreaM2: z.number()
})

const arrearsSchema = z.object({ overdueCents: z.number(), invoiceCount: z.int() })

export const reportSchema = z.object({
  period: z.enum(REPORT_PERIODS),
  startDate: z.string(),
  endDate: z.string(),
  /** Inclusive date ranges, oldest first. Every `byBucket` array has one item per bucket. */
  buckets: z.array(z.object({ startDate: z.string(), endDate: z.string() })),
  replyTimes: durationSeriesSchema.extend({ byGroup: z.record(deskSchema, durationStatsSchema) }),
  requestVolume: z.object({
    total: z.int(),
    byBucket: z.array(z.int()),
    byType: z.array(z.object({ type: z.enum(REQUEST_TYPES), count: z.int() }))
  }),
  completionTimes: durationSeriesSchema.extend({
    byGroup: z.record(z.enum(REQUEST_TYPES), durationStatsSchema)
  }),
  roomUse: z.object({
    total: roomUseSchema,
    byBucket: z.array(roomUseSchema),
    byRoom: z.array(roomUseSchema.extend({ id: z.string(), name: z.string() }))
  }),
  /** As of today, for any period. */
  occupancy: z.object({
    total: occupancySchema,
    byLevel: z.array(occupancySchema.extend({ level: z.int() }))
  }),
  /** As of today, for any period. */
  arrears: z.object({
    total: arrearsSchema,
    byAge: z.array(arrearsSchema.extend({ minDays: z.int(), maxDays: z.int().nullable() })),
    byCompany: z.array(arrearsSchema.extend({ id: z.string(), name: z.string() }))
  })
})
export type Report = z.infer<typeof reportSchema>
