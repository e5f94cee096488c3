import type { Locale } from '@oriel/contract/fields'
import escapeHtml from 'escape-html'

import type { FileResponse } from './handlers'

type HtmlPage = { locale: Locale; title: string; styles: string; bodyHtml: string }

/** `bodyHtml` is inserted as it is, so the caller escapes every stored text in it. */
export function renderHtmlPage({ locale, title, styles, bodyHtml }: HtmlPage): FileResponse {
  return {
    contentType: 'text/html; charset=utf-8',
    content: `<!doctype html>
<html lang="${locale}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex, nofollow">
<link rel="icon" href="data:,">
<title>${escapeHtml(title)}</title>
<style>${styles}</style>
</head>
<body><main>${bodyHtml}</main></body>
</html>`
  }
}
