import { type ReactNode, useEffect, useEffectEvent, useRef } from 'react'
import { useTranslation } from 'react-i18next'

import { type RenderedPage, renderPages } from '@/lib/pdf/renderPages.web'

import type { PdfViewProps } from './PdfView'

const MAX_CANVAS_WIDTH_PIXELS = 2000

/** Twice the displayed size leaves room to zoom. A larger canvas is scaled down with aliasing. */
function getCanvasWidth(container: HTMLElement | null): number {
  const displayedPixels = (container?.clientWidth || window.innerWidth) * window.devicePixelRatio
  return Math.min(2 * displayedPixels, MAX_CANVAS_WIDTH_PIXELS)
}

export function PdfView({ content, isPreview, onStatusChange }: PdfViewProps): ReactNode {
  const { t } = useTranslation()
  const container = useRef<HTMLDivElement>(null)
  const reportFailure = useEffectEvent(() => onStatusChange('failed'))

  const showPage = useEffectEvent(({ canvas, text }: RenderedPage) => {
    const number = (container.current?.childElementCount ?? 0) + 1
    canvas.role = 'img'
    canvas.ariaLabel = `${t('invoices.pdf.page', { number })}: ${text}`
    canvas.style.width = '100%'
    container.current?.append(canvas)
    onStatusChange('rendered')
  })

  useEffect(() => {
    let isCurrent = true
    async function showPages(): Promise<void> {
      for await (const page of renderPages(content, getCanvasWidth(container.current))) {
        if (isCurrent) showPage(page)
        if (!isCurrent || isPreview) break
      }
    }
    container.current?.replaceChildren()
    showPages().catch(() => isCurrent && reportFailure())
    return () => {
      isCurrent = false
    }
  }, [content, isPreview])

  return (
    <div
      tabIndex={isPreview ? undefined : 0}
      style={{ flex: 1, overflowY: isPreview ? 'hidden' : 'auto', padding: isPreview ? 0 : 12 }}>
      <div ref={container} style={{ display: 'grid', gap: 12 }} />
    </div>
  )
}
