import type * as PdfJs from 'pdfjs-dist'

import { getPdfJsAssets } from './pdfJsAssets'

declare global {
  interface Window {
    pdfjsLib: typeof PdfJs
  }
}

export type RenderedPage = { canvas: HTMLCanvasElement; text: string }

let failedLoadCount = 0

/** Downloads pdf.js from the app's own assets on first use. */
async function loadPdfJs(): Promise<typeof PdfJs> {
  const { library, worker } = getPdfJsAssets()
  const script = document.createElement('script')
  script.type = 'module'
  // A browser remembers a failed module by its URL, so a retry needs a different one.
  script.src = `${library.uri}#${failedLoadCount}`
  await new Promise((resolve, reject) => {
    script.onload = resolve
    script.onerror = () => {
      failedLoadCount++
      reject(new Error(`loading ${library.uri} failed`))
    }
    document.head.append(script)
  }).finally(() => script.remove())
  window.pdfjsLib.GlobalWorkerOptions.workerSrc = worker.uri
  return window.pdfjsLib
}

export async function* renderPages(
  content: ArrayBuffer,
  widthPixels: number
): AsyncGenerator<RenderedPage> {
  // pdf.js transfers the buffer to its worker, so it gets a copy.
  const loadingTask = (await loadPdfJs()).getDocument({ data: content.slice(0) })
  try {
    const pdf = await loadingTask.promise
    for (let number = 1; number <= pdf.numPages; number++) {
      const page = await pdf.getPage(number)
      const scale = widthPixels / page.getViewport({ scale: 1 }).width
      const viewport = page.getViewport({ scale })
      const canvas = document.createElement('canvas')
      canvas.width = viewport.width
      canvas.height = viewport.height
      await page.render({ canvas, viewport }).promise
      const { items } = await page.getTextContent()
      yield { canvas, text: items.map((item) => ('str' in item ? item.str : '')).join(' ') }
    }
  } finally {
    await loadingTask.destroy()
  }
}
