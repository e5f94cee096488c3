import { dismissBrowser, openBrowserAsync, WebBrowserPresentationStyle } from 'expo-web-browser'
import { type ReactNode, useEffect, useEffectEvent } from 'react'
import { Platform } from 'react-native'

import { waitForModalDismissal } from '@/lib/device/modalDismissal'
import { showErrorToast } from '@/lib/toast'

export type CheckoutSheetProps = { url: string; onClose: () => void }

/** Shows the provider's page in the system's browser sheet, whose content the app cannot read. */
export function CheckoutSheet({ url, onClose }: CheckoutSheetProps): ReactNode {
  const handleClose = useEffectEvent(onClose)
  useEffect(() => {
    let isMounted = true
    let isPresented = false
    async function presentBrowser(): Promise<void> {
      await waitForModalDismissal()
      if (!isMounted) return
      isPresented = true
      // iOS resolves when the sheet closes. Android resolves at once, behind the browser.
      await openBrowserAsync(url, {
        presentationStyle: WebBrowserPresentationStyle.PAGE_SHEET,
        dismissButtonStyle: 'close',
        // Keeps the page open while the payer confirms in their bank's app.
        showInRecents: true
      }).catch(showErrorToast)
      isPresented = false
      // `onClose` opens a sheet, and the browser is still being dismissed.
      await waitForModalDismissal()
      if (isMounted) handleClose()
    }
    void presentBrowser()
    return () => {
      isMounted = false
      if (isPresented && Platform.OS === 'ios') void dismissBrowser()
    }
  }, [url])
  return null
}
