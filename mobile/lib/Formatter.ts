import { INTL_LOCALES, type Locale } from '@oriel/contract/fields'
import { type DailyHours, isOpenAllDay } from '@oriel/contract/openingHours'
import { getDaysBetween, getLocalDate, getLocalTime, getMinutesBetween } from '@oriel/contract/time'
import type { TFunction } from 'i18next'

const MINUTES_PER_DAY = 24 * 60

/** Formats values in the reader's language and in tower time. */
export class Formatter {
  private readonly intlLocale: string
  private readonly dateFormats = new Map<string, Intl.DateTimeFormat>()
  private readonly datesByMinute = new Map<string, string>()
  private readonly numberFormat: Intl.NumberFormat
  private readonly moneyFormat: Intl.NumberFormat

  constructor(
    private readonly t: TFunction,
    locale: Locale,
    readonly timeZone: string,
    /** The current date in tower time. */
    readonly today: string
  ) {
    this.intlLocale = INTL_LOCALES[locale]
    this.numberFormat = new Intl.NumberFormat(this.intlLocale, { maximumFractionDigits: 2 })
    this.moneyFormat = new Intl.NumberFormat(this.intlLocale, {
      style: 'currency',
      currency: 'EUR'
    })
  }

  /** Returns the tower date of `instant`. Memoized, because a long list calls it for every row. */
  getDate(instant: string): string {
    const minute = instant.slice(0, 'YYYY-MM-DDTHH:MM'.length)
    const date = this.datesByMinute.get(minute) ?? getLocalDate(instant, this.timeZone)
    this.datesByMinute.set(minute, date)
    return date
  }

  /** `14:00` */
  formatTime(instant: string): string {
    return getLocalTime(instant, this.timeZone)
  }

  formatDateParts(date: string, options: Intl.DateTimeFormatOptions): string {
    const key = JSON.stringify(options)
    const format =
      this.dateFormats.get(key) ??
      new Intl.DateTimeFormat(this.intlLocale, { ...options, timeZone: 'UTC' })
    this.dateFormats.set(key, format)
    return format.format(new Date(`${date}T00:00:00Z`))
  }

  /** `7 Jan 2027` */
  formatFullDate(date: string): string {
    return this.formatDateParts(date, { day: 'numeric', month: 'short', year: 'numeric' })
  }

  /** `Thu 7 Jan`, or the full date in another year. */
  formatDate(date: string): string {
    if (date.slice(0, 4) !== this.today.slice(0, 4)) return this.formatFullDate(date)
    return this.formatDateParts(date, { weekday: 'short', day: 'numeric', month: 'short' })
  }

  /** `Today`, `Tomorrow`, `Yesterday` or the date. `inline` is for the middle of a sentence. */
  formatDay(date: string, position: 'start' | 'inline' = 'start'): string {
    const name = (['yesterday', 'today', 'tomorrow'] as const)[getDaysBetween(this.today, date) + 1]
    return name ? this.t(`common.days.${position}.${name}`) : this.formatDate(date)
  }

  /** `Today, 14:00` */
  formatDateTime(instant: string, position: 'start' | 'inline' = 'start'): string {
    return `${this.formatDay(this.getDate(instant), position)}, ${this.formatTime(instant)}`
  }

  /** `14:00` today, and otherwise `yesterday, 14:00`. For the middle of a sentence. */
  formatTimestamp(instant: string): string {
    const isToday = this.getDate(instant) === this.today
    return isToday ? this.formatTime(instant) : this.formatDateTime(instant, 'inline')
  }

  /** `14:00`, `Yesterday`, `Mon` or `7 Jan`, for the corner of a list row. */
  formatRowTime(instant: string): string {
    const date = this.getDate(instant)
    const ageDays = getDaysBetween(date, this.today)
    if (ageDays <= 0) return this.formatTime(instant)
    if (ageDays === 1) return this.formatDay(date)
    if (ageDays < 7) return this.formatDateParts(date, { weekday: 'short' })
    if (ageDays < 300) return this.formatDateParts(date, { day: 'numeric', month: 'short' })
    return this.formatFullDate(date)
  }

  /** `45 min`, `1 h 30 min`, `20 h` */
  formatDuration(totalMinutes: number): string {
    const hours = Math.floor(totalMinutes / 60)
    const minutes = this.t('common.units.minutes', { value: totalMinutes % 60 })
    if (hours === 0) return minutes
    const hoursText = this.t('common.units.hours', { value: hours })
    return totalMinutes % 60 === 0 ? hoursText : `${hoursText} ${minutes}`
  }

  /** `4 min`, `2 h`, `3 days`: one unit, and at least one minute. */
  formatRoundedDuration(minutes: number): string {
    if (minutes < 60) return this.formatDuration(Math.max(1, Math.round(minutes)))
    if (minutes < MINUTES_PER_DAY) return this.formatDuration(Math.round(minutes / 60) * 60)
    return this.t('common.units.days', { count: Math.round(minutes / MINUTES_PER_DAY) })
  }

  /** `just now`, `2 h ago`, or the day once that is more than 24 hours. */
  formatAge(instant: string, now: string): string {
    const minutes = getMinutesBetween(instant, now)
    if (minutes < 1) return this.t('common.justNow')
    if (minutes >= MINUTES_PER_DAY) return this.formatDay(this.getDate(instant), 'inline')
    return this.t('common.ago', { duration: this.formatRoundedDuration(minutes) })
  }

  /** `07:00–22:00` or `All day` */
  formatHours(hours: DailyHours): string {
    return isOpenAllDay(hours) ? this.t('common.allDay') : `${hours.opensAt}–${hours.closesAt}`
  }

  formatNumber(value: number): string {
    return this.numberFormat.format(value)
  }

  formatArea(squareMetres: number): string {
    return `${this.formatNumber(squareMetres)}\u00a0m²`
  }

  formatMoney(cents: number): string {
    return this.moneyFormat.format(cents / 100)
  }
}
