import type { TFunction } from 'i18next'

import type { Formatter } from '../Formatter'

const MAX_AXIS_STEPS = 4
const MINUTE_SECONDS = 60
const HOUR_SECONDS = 60 * MINUTE_SECONDS
const DAY_SECONDS = 24 * HOUR_SECONDS
const EURO_CENTS = 100

export type Tick = { value: number; label: string }
type AxisUnit = { size: number; formatTick: (value: number) => string }

/** How a chart writes one kind of value. */
export type Scale = {
  formatValue: (value: number) => string
  /** Returns evenly spaced round values, from 0 to at least `maxValue`. */
  listTicks: (maxValue: number) => Tick[]
}
export type Scales = Record<'count' | 'percent' | 'seconds' | 'cents', Scale>

function getAxisStep(maxValue: number): number {
  const minStep = Math.max(1, maxValue / MAX_AXIS_STEPS)
  const magnitude = 10 ** Math.floor(Math.log10(minStep))
  const steps = [1, 2, 2.5, 5].map((factor) => factor * magnitude)
  return steps.find((step) => step >= minStep && Number.isInteger(step)) ?? 10 * magnitude
}

/** `units` are in ascending order. The axis uses the largest that fits twice into the data. */
function createScale(formatValue: Scale['formatValue'], units: [AxisUnit, ...AxisUnit[]]): Scale {
  function listTicks(maxValue: number): Tick[] {
    const { size, formatTick } =
      units.filter((unit) => maxValue >= 2 * unit.size).at(-1) ?? units[0]
    const step = getAxisStep(maxValue / size)
    const stepCount = Math.max(1, Math.ceil(maxValue / size / step))
    return Array.from({ length: stepCount + 1 }, (_, index) => ({
      value: index * step * size,
      label: index === 0 ? '0' : formatTick(index * step)
    }))
  }
  return { formatValue, listTicks }
}

export function createScales(t: TFunction, formatter: Formatter): Scales {
  const formatCount = (value: number): string => formatter.formatNumber(value)
  const createUnitFormat =
    (unit: 'percent' | 'days' | 'shortDays' | 'euros' | 'thousandEuros') =>
    (value: number): string =>
      t(`reports.units.${unit}`, { value: formatCount(Math.round(value * 10) / 10) })

  function formatSeconds(seconds: number): string {
    if (seconds < MINUTE_SECONDS) return t('reports.units.seconds', { value: Math.round(seconds) })
    if (seconds >= 2 * DAY_SECONDS) return createUnitFormat('days')(seconds / DAY_SECONDS)
    return formatter.formatDuration(Math.round(seconds / MINUTE_SECONDS))
  }

  return {
    count: createScale(formatCount, [{ size: 1, formatTick: formatCount }]),
    percent: createScale(createUnitFormat('percent'), [
      { size: 1, formatTick: createUnitFormat('percent') }
    ]),
    seconds: createScale(formatSeconds, [
      { size: MINUTE_SECONDS, formatTick: (value) => t('common.units.minutes', { value }) },
      { size: HOUR_SECONDS, formatTick: (value) => t('common.units.hours', { value }) },
      { size: DAY_SECONDS, formatTick: createUnitFormat('shortDays') }
    ]),
    cents: createScale(
      (cents) => formatter.formatMoney(cents),
      [
        { size: EURO_CENTS, formatTick: createUnitFormat('euros') },
        { size: 1000 * EURO_CENTS, formatTick: createUnitFormat('thousandEuros') }
      ]
    )
  }
}

export function formatOptionalValue(scale: Scale, value: number | null): string {
  return value === null ? '–' : scale.formatValue(value)
}

/** Returns null if `total` is 0. */
export function getPercentage(part: number, total: number): number | null {
  return total > 0 ? (100 * part) / total : null
}
