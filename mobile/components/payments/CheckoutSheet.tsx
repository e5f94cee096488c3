import { dismissBrowser, openBrowserAsync, WebBrowserPresentationStyle } from 'expo-web-browser'
import { type ReactNode, useEffect, useEffectEvent } from 'react'
import { Platform } from 'react-native'

import { showErrorToast } from '@/lib/toast'

export type CheckoutSheetProps = { url: string; onClose: () => void }

// iOS cannot present the browser while the modal that asked for it is still closing.
const MODAL_DISMISSAL_DELAY_MS = 400

/** Shows the provider's page in the system's browser sheet, whose content the app cannot read. */
export function CheckoutSheet({ url, onClose }: CheckoutSheetProps): ReactNode {
  const handleClose = useEffectEvent(onClose)
  useEffect(() => {
    let isPresented = false
    async function presentBrowser(): Promise<void> {
      isPresented = true
      // iOS resolves when the sheet closes. Android resolves at once, behind the browser.
      await openBrowserAsync(url, {
        presentationStyle: WebBrowserPresentationStyle.PAGE_SHEET,
        dismissButtonStyle: 'close',
        // Keeps the page open while the payer confirms in their bank's app.
        showInRecents: true
      }).catch(showErrorToast)
      if (!isPresented) return
      isPresented = false
      handleClose()
    }
    const delayMs = Platform.OS === 'ios' ? MODAL_DISMISSAL_DELAY_MS : 0
    const timer = setTimeout(() => void presentBrowser(), delayMs)
    return () => {
      clearTimeout(timer)
      if (isPresented && Platform.OS === 'ios') void dismissBrowser()
      isPresented = false
    }
  }, [url])
  return null
}
