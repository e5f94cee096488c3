/** About 200 dpi for A4, which stays sharp when the reader zooms in. */
const PAGE_WIDTH_PIXELS = 1600

// Runs in the WebView. It posts `ready`, and then `rendered` or `failed` for each `renderPdf` call.
const VIEWER_SCRIPT = `
  const postStatus = (status) => window.ReactNativeWebView.postMessage(status)

  window.renderPdf = async (base64, isFirstPageOnly) => {
    try {
      const pdf = await pdfjsLib.getDocument({ data: atob(base64) }).promise
      document.body.replaceChildren()
      for (let number = 1; number <= (isFirstPageOnly ? 1 : pdf.numPages); number++) {
        const page = await pdf.getPage(number)
        const scale = ${PAGE_WIDTH_PIXELS} / page.getViewport({ scale: 1 }).width
        const viewport = page.getViewport({ scale })
        const canvas = document.createElement('canvas')
        Object.assign(canvas, { width: viewport.width, height: viewport.height })
        await page.render({ canvas, viewport }).promise
        document.body.append(canvas)
      }
      postStatus('rendered')
    } catch {
      postStatus('failed')
    }
  }
  postStatus('ready')`

// pdf.js needs Promise.withResolvers, which iOS has only from 17.4.
const POLYFILL_SCRIPT = `
  Promise.withResolvers ??= () => {
    let resolvers
    const promise = new Promise((resolve, reject) => (resolvers = { resolve, reject }))
    return { promise, ...resolvers }
  }`

/** The phones' viewer: a page that contains pdf.js, and whose policy forbids every request. */
export function buildViewerPage(pdfJsScripts: string[]): string {
  const scripts = [POLYFILL_SCRIPT, ...pdfJsScripts, VIEWER_SCRIPT]
  return `<!doctype html>
    <meta charset="utf-8">
    <meta http-equiv="Content-Security-Policy"
      content="default-src 'none'; script-src 'unsafe-inline'; style-src 'unsafe-inline'; font-src data:">
    <meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=5">
    <style>
      body { margin: 0 }
      canvas { display: block; width: 100% }
      canvas + canvas { margin-top: 12px }
    </style>
    ${scripts.map((script) => `<script type="module">${script}</script>`).join('')}
    <body></body>`
}
