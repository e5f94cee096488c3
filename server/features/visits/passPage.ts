import { createHash } from 'node:crypto'

import { ApiError, commonErrors } from '@oriel/contract/errors'
import { type Locale, localeSchema } from '@oriel/contract/fields'
import { buildRoutePath } from '@oriel/contract/route'
import { formatPassCode, getPassPayload } from '@oriel/contract/visits/passCodes'
import { visitRoutes } from '@oriel/contract/visits/routes'
import { formatWindow, getPassState, type PassState } from '@oriel/contract/visits/rules'
import type { Visit } from '@oriel/contract/visits/schemas'
import escapeHtml from 'escape-html'
import type { FastifyRequest } from 'fastify'
import QRCode from 'qrcode'

import { CALENDAR_CONTENT_TYPE } from '../../lib/calendarFile'
import { getFormats } from '../../lib/formats'
import type { FileResponse, HandlerInput } from '../../lib/http/handlers'
import { renderHtmlPage } from '../../lib/http/htmlPage'
import { getTower, type TowerRow } from '../tower/tower'
import { createVisitCalendarFile } from './passMail'
import { PASS_PAGE_STYLES } from './passPageStyles'
import { VISIT_TEXTS } from './texts'
import { findVisitByToken } from './visitRows'

type PassRequest = HandlerInput<typeof visitRoutes.getPassPage>

const STYLES_HASH = createHash('sha256').update(PASS_PAGE_STYLES).digest('base64')

// The address holds the pass token, so the page loads nothing and sends no referrer.
const PASS_HEADERS = {
  'content-security-policy': `default-src 'none'; style-src 'sha256-${STYLES_HASH}'; img-src data:; base-uri 'none'; form-action 'none'; frame-ancestors 'none'`,
  'referrer-policy': 'no-referrer',
  'x-robots-tag': 'noindex, nofollow',
  'x-content-type-options': 'nosniff'
}

/** Browsers list their languages in order of preference. */
function getPreferredLocale({ headers }: FastifyRequest): Locale {
  const languageTags = headers['accept-language']?.toLowerCase().split(',') ?? []
  const locales = languageTags.flatMap(
    (tag) => localeSchema.safeParse(tag.trim().slice(0, 2)).data ?? []
  )
  return locales[0] ?? 'en'
}

async function renderQrFigure(visit: Visit, locale: Locale): Promise<string> {
  const svg = await QRCode.toString(getPassPayload(visit), { type: 'svg', margin: 4 })
  return `<figure>
    <div role="img" aria-label="${VISIT_TEXTS[locale].qrCode}">${svg}</div>
    <figcaption>${formatPassCode(visit.passCode)}</figcaption>
  </figure>`
}

/** Replaces the QR code of a pass that no longer scans. */
function renderRefusal(state: Exclude<PassState, 'valid' | 'early'>, locale: Locale): string {
  const { states, refusals } = VISIT_TEXTS[locale]
  return `<section class="${state}"><h2>${states[state]}</h2><p>${refusals[state]}</p></section>`
}

async function renderPass(
  visit: Visit,
  state: PassState,
  tower: TowerRow,
  locale: Locale
): Promise<string> {
  const texts = VISIT_TEXTS[locale]
  const isUsable = state === 'valid' || state === 'early'
  const facts = [
    [texts.date, getFormats(locale).formatFullDate(visit.date)],
    [texts.arrival, formatWindow(visit)],
    [texts.host, visit.hostName],
    [texts.address, tower.address]
  ].map(([label, value]) => `<div><dt>${label}</dt><dd>${escapeHtml(value)}</dd></div>`)
  const calendarPath = buildRoutePath(visitRoutes.getPassCalendarFile, { params: visit })
  const badge = `<strong class="state ${state}">${texts.states[state]}</strong>`
  const footer = `<p>${texts.instructions}</p><a href="${calendarPath}">${texts.addToCalendar}</a>`
  return `<article>
    <header>${escapeHtml(tower.name)} ${isUsable ? badge : ''}</header>
    <h1>${escapeHtml(visit.visitorName)}</h1>
    ${isUsable ? await renderQrFigure(visit, locale) : renderRefusal(state, locale)}
    <dl>${facts.join('')}</dl>
  </article>
  ${isUsable ? footer : ''}`
}

export async function getPassPage({
  context,
  params,
  request,
  reply
}: PassRequest): Promise<FileResponse> {
  reply.headers(PASS_HEADERS)
  const locale = getPreferredLocale(request)
  const texts = VISIT_TEXTS[locale]
  const tower = await getTower(context)
  const page = { locale, title: `${texts.pass} · ${tower.name}`, styles: PASS_PAGE_STYLES }
  const visit = await findVisitByToken(context, params.passToken)
  if (!visit) {
    reply.status(404)
    const bodyHtml = `<article><h1>${texts.passNotFound}</h1></article><p>${texts.askHost}</p>`
    return renderHtmlPage({ ...page, bodyHtml })
  }
  const state = getPassState(visit, context.clock.now(), tower.timeZone)
  return renderHtmlPage({ ...page, bodyHtml: await renderPass(visit, state, tower, locale) })
}

export async function getPassCalendarFile({
  context,
  params,
  request,
  reply
}: PassRequest): Promise<FileResponse> {
  reply.headers(PASS_HEADERS)
  const visit = await findVisitByToken(context, params.passToken)
  if (visit?.status !== 'expected') throw new ApiError(commonErrors.not_found)
  return {
    contentType: CALENDAR_CONTENT_TYPE,
    fileName: 'visit.ics',
    content: createVisitCalendarFile(visit, await getTower(context), getPreferredLocale(request))
  }
}
