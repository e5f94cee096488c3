import type { Locale } from '@oriel/contract/fields'
import { getLocalDate, getLocalTime } from '@oriel/contract/time'
import type { Visit } from '@oriel/contract/visits/schemas'
import escapeHtml from 'escape-html'

import type { Context } from '../../context'
import { getFormats } from '../../lib/formats'
import type { FileResponse } from '../../lib/http/handlers'
import { renderHtmlPage } from '../../lib/http/htmlPage'
import { getTower } from '../tower/tower'
import { VISIT_TEXTS } from './texts'
import { listOnSiteVisits } from './visitLists'

const STYLES = `
@page { margin: 16mm }
body { font: 11pt/1.35 Inter, system-ui, sans-serif }
h1 { margin: 0; font-size: 20pt }
table { width: 100%; border-collapse: collapse }
tr { break-inside: avoid }
th, td { padding: 6pt 10pt 6pt 0; border-bottom: 1px solid #999; text-align: left }
small { display: block; color: #444 }
.checkbox { width: 14pt; height: 14pt; border: 1px solid }
`

function renderRow(visit: Visit, timeZone: string): string {
  return `<tr>
    <td><strong>${escapeHtml(visit.visitorName)}</strong><small>${escapeHtml(visit.visitorCompany)}</small></td>
    <td>${escapeHtml(visit.hostName)}<small>${escapeHtml(visit.companyName)}</small></td>
    <td>${visit.hostLevels.join(', ')}</td>
    <td>${visit.arrivedAt ? getLocalTime(visit.arrivedAt, timeZone) : ''}</td>
    <td>${escapeHtml(visit.plate ?? '')}</td>
    <td><div class="checkbox"></div></td>
  </tr>`
}

/** The roll-call list for an evacuation. */
export async function getOnSitePage(context: Context, locale: Locale): Promise<FileResponse> {
  const { title, columns, empty } = VISIT_TEXTS[locale].onSite
  const { name, timeZone } = await getTower(context)
  const now = context.clock.now()
  const onSiteVisits = await listOnSiteVisits(context)
  const table = `<table>
    <thead><tr>${columns.map((column) => `<th>${column}</th>`).join('')}</tr></thead>
    <tbody>${onSiteVisits.map((visit) => renderRow(visit, timeZone)).join('')}</tbody>
  </table>`
  const bodyHtml = `<h1>${title}: ${onSiteVisits.length}</h1>
    <p>${escapeHtml(name)} · ${getFormats(locale).formatFullDate(getLocalDate(now, timeZone))}, ${getLocalTime(now, timeZone)}</p>
    ${onSiteVisits.length > 0 ? table : `<p>${empty}</p>`}`
  return renderHtmlPage({ locale, title, styles: STYLES, bodyHtml })
}
