import { eq } from 'drizzle-orm'
import escapeHtml from 'escape-html'
import type { FastifyReply } from 'fastify'

import type { Context } from '../../context'
import { getRowOrNotFound } from '../../db/queries'
import { payments } from '../../db/schema/payments'
import { users } from '../../db/schema/people'
import type { FileResponse } from '../../lib/http/handlers'
import { renderHtmlPage } from '../../lib/http/htmlPage'
import { RETURN_PAGE_TEXTS } from './texts'

const STYLES = `
  :root { color-scheme: light dark; font: 15px/1.45 Inter, system-ui, sans-serif }
  main { max-width: 340px; margin: 22vh auto 0; padding: 0 20px; text-align: center }
  h1 { font-size: 22px; margin: 0 }
  a { display: block; margin-top: 12px; padding: 16px; color: inherit; font-weight: 600 }
  .primary { border-radius: 16px; background: #353949; color: #fff; text-decoration: none }`

/** The page is public, so it says nothing about the payment. The app shows the result. */
export async function getReturnPage(
  { database, settings }: Context,
  id: string,
  reply: FastifyReply
): Promise<FileResponse> {
  const rows = await database
    .select({ returnPath: payments.returnPath, locale: users.locale })
    .from(payments)
    .innerJoin(users, eq(users.id, payments.createdBy))
    .where(eq(payments.id, id))
  const { returnPath, locale } = getRowOrNotFound(rows)
  const path = escapeHtml(returnPath ?? '/')
  const texts = RETURN_PAGE_TEXTS[locale]

  // The browser app shows the provider's page, and so this one, in a frame.
  const ancestors = ["'self'", ...settings.APP_ORIGINS].join(' ')
  reply.removeHeader('x-frame-options')
  reply.raw.removeHeader('x-frame-options')
  reply.header(
    'content-security-policy',
    `default-src 'none'; style-src 'unsafe-inline'; img-src data:; frame-ancestors ${ancestors}`
  )
  const bodyHtml = `<h1>${texts.title}</h1>
        <p>${texts.body}</p>
        <a class="primary" href="oriel:/${path}">${texts.openApp}</a>
        <a href="/app${path}" target="_blank">${texts.openBrowserApp}</a>`
  return renderHtmlPage({ locale, title: 'Oriel', styles: STYLES, bodyHtml })
}
