import { fromByteArray } from 'base64-js'
import type { Asset } from 'expo-asset'
import { File } from 'expo-file-system'
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react'
import { WebView, type WebViewMessageEvent } from 'react-native-webview'

import { getPdfJsAssets } from '@/lib/pdf/pdfJsAssets'
import { buildViewerPage } from '@/lib/pdf/viewerPage'

export type PdfViewProps = {
  content: ArrayBuffer
  /** Shows only the first page, and does not scroll. */
  isPreview: boolean
  onStatusChange: (status: 'rendered' | 'failed') => void
}

async function readAssetText(asset: Asset): Promise<string> {
  const { localUri, uri } = await asset.downloadAsync()
  return new File(localUri ?? uri).text()
}

/** Android's WebView cannot show a PDF itself, so both phones draw it with the bundled pdf.js. */
export function PdfView({ content, isPreview, onStatusChange }: PdfViewProps): ReactNode {
  const webView = useRef<WebView<object>>(null)
  const [html, setHtml] = useState<string>()
  const reportFailure = useEffectEvent(() => onStatusChange('failed'))

  useEffect(() => {
    Promise.all(Object.values(getPdfJsAssets()).map(readAssetText)).then(
      (scripts) => setHtml(buildViewerPage(scripts)),
      () => reportFailure()
    )
  }, [])

  function handleMessage({ nativeEvent: { data } }: WebViewMessageEvent): void {
    if (data !== 'ready') return onStatusChange(data === 'rendered' ? 'rendered' : 'failed')
    const base64 = fromByteArray(new Uint8Array(content))
    webView.current?.injectJavaScript(`renderPdf('${base64}', ${isPreview}); true`)
  }

  if (!html) return null
  return (
    <WebView<object>
      ref={webView}
      source={{ html }}
      originWhitelist={['*']}
      scrollEnabled={!isPreview}
      showsVerticalScrollIndicator={!isPreview}
      onMessage={handleMessage}
      onContentProcessDidTerminate={() => onStatusChange('failed')}
      onRenderProcessGone={() => onStatusChange('failed')}
      style={{ backgroundColor: 'transparent' }}
    />
  )
}
