import type { DurationStats, Report, RoomUse } from '@oriel/contract/reports/schemas'
import { REQUEST_TYPES } from '@oriel/contract/requests/schemas'
import { DESKS } from '@oriel/contract/roles'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { useScales } from '@/hooks/reports'
import { useFormatter } from '@/hooks/tower'
import { toBucketPoints } from '@/lib/reports/points'
import { getPercentage } from '@/lib/reports/scales'

import { SeriesCard } from './SeriesCard'

const getMedian = ({ medianSeconds }: DurationStats): number | null => medianSeconds
const getBookedPercentage = (use: RoomUse): number | null =>
  getPercentage(use.bookedMinutes, use.openMinutes)

type Props = { report: Report }

export function PeriodCards({ report }: Props): ReactNode {
  const { t } = useTranslation()
  const formatter = useFormatter()
  const scales = useScales()
  const { replyTimes, requestVolume, completionTimes, roomUse } = report
  const formatHours = (minutes: number): string => formatter.formatNumber(Math.round(minutes / 60))
  const toCountValues = (count: number): { count: number; total: string } => ({
    count,
    total: formatter.formatNumber(count)
  })
  return (
    <>
      <SeriesCard
        metric="replyTimes"
        scale={scales.seconds}
        total={getMedian(replyTimes.total)}
        caption={t('reports.replyTimes.caption', toCountValues(replyTimes.total.count))}
        series={toBucketPoints(formatter, report, replyTimes.byBucket.map(getMedian))}
        breakdown={DESKS.map((desk) => ({
          label: t(`common.desks.${desk}`),
          value: getMedian(replyTimes.byGroup[desk])
        }))}
      />
      <SeriesCard
        metric="roomUse"
        scale={scales.percent}
        total={roomUse.total.bookedMinutes > 0 ? getBookedPercentage(roomUse.total) : null}
        caption={t('reports.roomUse.caption', {
          booked: formatHours(roomUse.total.bookedMinutes),
          open: formatHours(roomUse.total.openMinutes)
        })}
        series={toBucketPoints(formatter, report, roomUse.byBucket.map(getBookedPercentage))}
        breakdown={roomUse.byRoom.map((room) => ({
          label: room.name,
          value: getBookedPercentage(room)
        }))}
      />
      <SeriesCard
        metric="requestVolume"
        scale={scales.count}
        total={requestVolume.total > 0 ? requestVolume.total : null}
        caption={t('reports.requestVolume.caption')}
        series={toBucketPoints(formatter, report, requestVolume.byBucket)}
        breakdown={requestVolume.byType.map(({ type, count }) => ({
          label: t(`requests.types.${type}.name`),
          value: count
        }))}
      />
      <SeriesCard
        metric="completionTimes"
        scale={scales.seconds}
        total={getMedian(completionTimes.total)}
        caption={t('reports.completionTimes.caption', toCountValues(completionTimes.total.count))}
        series={toBucketPoints(formatter, report, completionTimes.byBucket.map(getMedian))}
        breakdown={REQUEST_TYPES.map((type) => ({
          label: t(`requests.types.${type}.name`),
          value: getMedian(completionTimes.byGroup[type])
        }))}
      />
    </>
  )
}
