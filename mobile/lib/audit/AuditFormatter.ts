import { AMENITY_KINDS } from '@oriel/contract/amenities/schemas'
import type { AuditEntity, AuditEntry } from '@oriel/contract/audit/schemas'
import { dateSchema, instantSchema } from '@oriel/contract/fields'
import { formatIban } from '@oriel/contract/invoices/rules'
import { dailyHoursSchema, weeklyHoursSchema } from '@oriel/contract/openingHours'
import type { TFunction } from 'i18next'

import type { Formatter } from '../Formatter'
import { formatVatRate } from '../invoiceText'
import { formatTimeZone, formatWeekdays } from '../management/formats'

/** A null value was empty. */
export type FormattedChange = {
  field: string
  name: string
  from: string | null
  to: string | null
}

/** Maps `entity.field`, or a field of any entity, to the locale key that holds its values' names. */
export const ENUM_KEYS: Record<string, string> = {
  'unit.status': 'office.status',
  'planned_change.status': 'office.status',
  'request.status': 'requests.status',
  'visit.status': 'visits.status',
  'payment.status': 'audit.values.paymentStatus',
  'membership.status': 'memberships.status',
  'parking.kind': 'management.parking.kinds',
  'charge.kind': 'invoices.charges.kinds',
  billing: 'memberships.billing',
  checkInMethod: 'audit.values.checkInMethod',
  equipment: 'rooms.equipment',
  facilities: 'amenities.names',
  locale: 'common.languages',
  role: 'audit.values.role',
  scheduledChange: 'audit.values.scheduledChange',
  staffDesk: 'common.desks'
}

/** The stored label of these is only a number, so their title starts with the entity's name. */
const NUMBERED_ENTITIES: AuditEntity[] = ['unit', 'request', 'invoice']
const LABEL_DATE = /\d{4}-\d\d-\d\d(?= \d\d:\d\d$)/
const VERANDA = /^(covered|open) ([\d.]+) m²$/

/** For an identifier that a newer server sends: `bankCode` and `bank_code` become `Bank code`. */
function toSentenceCase(identifier: string): string {
  const words = identifier.replace(/_|(?=[A-Z])/g, ' ').toLowerCase()
  return words.charAt(0).toUpperCase() + words.slice(1)
}

/** Translates an audit entry's stored field names and values into the reader's language. */
export class AuditFormatter {
  constructor(
    private readonly t: TFunction,
    private readonly formatter: Formatter
  ) {}

  formatEntity(entity: AuditEntity): string {
    return this.t(`audit.entities.${entity}`)
  }

  formatTitle({ entity, label }: AuditEntry): string {
    if (NUMBERED_ENTITIES.includes(entity)) return `${this.formatEntity(entity)} ${label}`
    if (entity === 'planned_change') return `${this.formatEntity('unit')} ${label}`
    if (entity === 'visit' || entity === 'booking') {
      return label.replace(LABEL_DATE, (date) => `${this.formatter.formatFullDate(date)},`)
    }
    if (entity !== 'amenity') return label
    const kind = AMENITY_KINDS.find(
      (name) => this.t(`amenities.names.${name}`, { lng: 'en' }) === label
    )
    return kind ? this.t(`amenities.names.${kind}`) : label
  }

  /** Removes the prefix that `formatTitle` adds, so that a title finds its entry. */
  toLabelSearch(search: string): string {
    const prefixes = NUMBERED_ENTITIES.map((entity) => `${this.formatEntity(entity)} `)
    const prefix = prefixes.find((text) => search.toLowerCase().startsWith(text.toLowerCase()))
    return search.slice(prefix?.length ?? 0)
  }

  formatAction({ entity, action }: AuditEntry): string {
    const defaultValue = this.t(`audit.actions.${action}`, { entity: this.formatEntity(entity) })
    return this.t(`audit.events.${entity}.${action}`, { defaultValue })
  }

  formatActor({ actorName }: AuditEntry): string {
    return actorName ?? this.t('audit.system')
  }

  /** Omits the fields whose two values read the same, and lists `status` first. */
  formatChanges({ entity, changes }: AuditEntry): FormattedChange[] {
    return Object.entries(changes)
      .map(([field, { from, to }]) => ({
        field,
        name: this.translateIdentifier(
          entity === 'access_rule' ? 'office.zones' : 'audit.fields',
          field
        ),
        from: this.formatValue(entity, field, from),
        to: this.formatValue(entity, field, to)
      }))
      .filter(({ from, to }) => from !== to)
      .sort((first, second) => Number(second.field === 'status') - Number(first.field === 'status'))
  }

  private translateIdentifier(parentKey: string, identifier: string): string {
    return this.t(`${parentKey}.${identifier}`, { defaultValue: toSentenceCase(identifier) })
  }

  private formatValue(entity: AuditEntity, field: string, value: unknown): string | null {
    if (value === null || value === undefined || value === '') return null
    if (typeof value === 'boolean') return this.t(value ? 'audit.values.yes' : 'audit.values.no')
    if (typeof value === 'number') return this.formatNumber(field, value)
    if (typeof value === 'string') return this.formatText(entity, field, value)
    if (Array.isArray(value)) {
      return value.map((item) => this.formatValue(entity, field, item)).join(', ') || null
    }
    if (field !== 'deskHours') return this.formatHours(value)
    const lines = Object.entries(value as Record<string, object>).map(
      ([desk, hours]) =>
        `${this.translateIdentifier('common.desks', desk)}: ${this.formatHours(hours)}`
    )
    return lines.join('\n')
  }

  private formatNumber(field: string, value: number): string {
    const { formatter } = this
    if (field.endsWith('Cents')) return formatter.formatMoney(value)
    if (field.endsWith('M2')) return formatter.formatArea(value)
    if (field.endsWith('Days')) return this.t('common.units.days', { count: value })
    if (field.endsWith('BasisPoints')) return formatVatRate(this.t, formatter, value)
    return formatter.formatNumber(value)
  }

  private formatText(entity: AuditEntity, field: string, text: string): string {
    const { formatter } = this
    const enumKey = ENUM_KEYS[`${entity}.${field}`] ?? ENUM_KEYS[field]
    if (enumKey) return this.translateIdentifier(enumKey, text)
    if (field === 'iban') return formatIban(text)
    if (field === 'timeZone') return formatTimeZone(text)
    if (field === 'verandas') {
      return text.replace(VERANDA, (_match, type: string, area: string) => {
        return `${this.translateIdentifier('office.space', type)} ${formatter.formatArea(Number(area))}`
      })
    }
    if (dateSchema.safeParse(text).success) return formatter.formatFullDate(text)
    return instantSchema.safeParse(text).success ? this.formatInstant(text) : text
  }

  formatInstant(instant: string): string {
    const { formatter } = this
    return `${formatter.formatFullDate(formatter.getDate(instant))}, ${formatter.formatTime(instant)}`
  }

  /** `value` is opening hours or an access rule. */
  private formatHours(value: object): string | null {
    const { formatter } = this
    if ('isGranted' in value && !value.isGranted) return this.t('audit.values.noAccess')
    const { data: weekly } = weeklyHoursSchema.safeParse(value)
    if (weekly)
      return `${formatWeekdays(formatter, weekly.weekdays)}, ${formatter.formatHours(weekly)}`
    const { data: daily } = dailyHoursSchema.safeParse(value)
    return daily ? formatter.formatHours(daily) : null
  }
}
