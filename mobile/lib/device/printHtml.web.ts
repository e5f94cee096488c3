const FRAME_ID = 'print-frame'

/** expo-print prints the app's own page in a browser, so the document gets a frame of its own. */
export async function printHtml(html: string): Promise<void> {
  // Not every browser reports the end of printing, so a frame stays until the next call.
  document.getElementById(FRAME_ID)?.remove()
  const frame = Object.assign(document.createElement('iframe'), { id: FRAME_ID, srcdoc: html })
  Object.assign(frame.style, { position: 'fixed', visibility: 'hidden' })
  await new Promise((resolve) => {
    frame.addEventListener('load', resolve)
    document.body.append(frame)
  })
  frame.contentWindow?.addEventListener('afterprint', () => setTimeout(() => frame.remove()))
  frame.contentWindow?.print()
}
