import escapeHtml from 'escape-html'
import type { FastifyInstance } from 'fastify'

export type LogEntry = { heading: string; detail: string; text: string }

type LogPage<Item> = {
  path: string
  title: string
  items: Item[]
  toEntry: (item: Item) => LogEntry
}

const MAX_DISPLAYED_ENTRIES = 200

const STYLE = `
  :root { color-scheme: light dark; font: 15px/1.45 Inter, system-ui, sans-serif }
  body { max-width: 680px; margin: 40px auto; padding: 0 20px }
  article { border: 1px solid #8b90a055; border-radius: 16px; margin: 12px 0; padding: 16px }
  h2 { font-size: 17px; margin: 0 }
  p { margin: 2px 0 10px; opacity: 0.7 }
  pre { font: inherit; margin: 0; overflow-wrap: anywhere; white-space: pre-wrap }`

function renderEntry({ heading, detail, text }: LogEntry): string {
  return `<article><h2>${escapeHtml(heading)}</h2><p>${escapeHtml(detail)}</p><pre>${escapeHtml(text)}</pre></article>`
}

/** Serves `items`, newest first, as a self-refreshing page at `path` and as JSON at `path.json`. */
export function registerLogPage<Item>(
  app: FastifyInstance,
  { path, title, items, toEntry }: LogPage<Item>
): void {
  const options = { schema: { hide: true } }
  app.get(`${path}.json`, options, () => items)
  app.get(path, options, (_request, reply) => {
    const entries = items.slice(0, MAX_DISPLAYED_ENTRIES).map(toEntry).map(renderEntry)
    return reply.type('text/html; charset=utf-8').send(`<!doctype html>
      <html lang="en">
      <meta name="viewport" content="width=device-width"><meta http-equiv="refresh" content="5">
      <title>${title}</title><style>${STYLE}</style>
      <h1>${title}</h1>${entries.join('') || '<p>Nothing has arrived yet.</p>'}`)
  })
}
