import { ApiError, commonErrors } from '@oriel/contract/errors'
import { getLocalDate } from '@oriel/contract/time'

import type { Context } from '../../context'
import { getFormats } from '../../lib/formats'
import type { FileResponse } from '../../lib/http/handlers'
import { renderStatement } from '../../lib/pdf/renderStatement'
import type { Viewer } from '../../lib/viewer'
import { buildLetterhead, getIssuer } from '../invoices/parties'
import { getTower } from '../tower/tower'
import { getPayment } from './payments'
import { RECEIPT_TEXTS } from './texts'

export async function getReceipt(
  context: Context,
  viewer: Viewer,
  id: string
): Promise<FileResponse> {
  const payment = await getPayment(context, viewer, id)
  if (payment.status !== 'captured') throw new ApiError(commonErrors.not_found)
  const tower = await getTower(context)
  const texts = RECEIPT_TEXTS[viewer.locale]
  const { formatMoney, formatDate } = getFormats(viewer.locale)
  const date = getLocalDate(payment.at, tower.timeZone)
  const amount = formatMoney(payment.amountCents)
  const method = texts[payment.method]
  const content = await renderStatement({
    ...buildLetterhead(getIssuer(tower), viewer.locale),
    title: texts.title,
    recipient: { name: payment.debtorName, details: '' },
    facts: [
      [texts.date, formatDate(date)],
      [texts.method, payment.cardLast4 ? `${method} •••• ${payment.cardLast4}` : method]
    ],
    headings: { description: texts.description, rate: '', amount: texts.amount },
    rows: [{ description: payment.description, detail: payment.reference, rate: '', amount }],
    subtotals: [],
    total: [texts.total, amount],
    note: texts.note
  })
  return { contentType: 'application/pdf', fileName: `${texts.title}-${date}.pdf`, content }
}
