import { fireEvent, render, screen, waitFor } from '@testing-library/react-native'
import { dismissBrowser, openBrowserAsync } from 'expo-web-browser'
import { useImperativeHandle } from 'react'
import { Platform, View } from 'react-native'

import { PdfView } from '@/components/invoices/PdfView'
import { CheckoutSheet } from '@/components/payments/CheckoutSheet'

const CHECKOUT_URL = 'https://pay.tower.example/link'
const WAIT_OPTIONS = { timeout: 30_000 }
const mockInjectJavaScript = jest.fn()

function MockWebView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ injectJavaScript: mockInjectJavaScript }))
  return <View testID="web-view" {...props} />
}

jest.mock('react-native-webview', () => ({ WebView: MockWebView }))
jest.mock('expo-web-browser', () => ({
  openBrowserAsync: jest.fn(),
  dismissBrowser: jest.fn(),
  WebBrowserPresentationStyle: { PAGE_SHEET: 'pageSheet' }
}))
jest.mock('expo-asset', () => ({
  Asset: { fromModule: (id) => ({ downloadAsync: async () => ({ localUri: `file:///${id}` }) }) }
}))
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri) => ({ text: async () => `script of ${uri}` }))
}))

beforeEach(() => jest.clearAllMocks())

test('the WebView gets the bundled scripts, and the PDF once it is ready', async () => {
  const content = Uint8Array.from([37, 80, 68, 70]).buffer
  await render(<PdfView content={content} isPreview onStatusChange={jest.fn()} />)
  const webView = await screen.findByTestId('web-view', {}, WAIT_OPTIONS)
  await fireEvent(webView, 'message', { nativeEvent: { data: 'ready' } })

  expect(webView.props.source.html).toMatch(/script of file:\/\/\/1.*script of file:\/\/\/2/)
  expect(mockInjectJavaScript).toHaveBeenCalledWith("renderPdf('JVBERg==', true); true")
})

test('the card page opens in the system browser, and its end is reported', async () => {
  openBrowserAsync.mockResolvedValue({ type: Platform.OS === 'ios' ? 'cancel' : 'opened' })
  const onClose = jest.fn()
  await render(<CheckoutSheet url={CHECKOUT_URL} onClose={onClose} />)

  await waitFor(() => expect(onClose).toHaveBeenCalledTimes(1), WAIT_OPTIONS)
  expect(openBrowserAsync).toHaveBeenCalledWith(CHECKOUT_URL, expect.anything())
})

test('a result closes the browser on iOS, the only platform that can', async () => {
  openBrowserAsync.mockReturnValue(new Promise(() => undefined))
  await render(<CheckoutSheet url={CHECKOUT_URL} onClose={jest.fn()} />)
  await waitFor(() => expect(openBrowserAsync).toHaveBeenCalled(), WAIT_OPTIONS)
  await screen.unmount()

  expect(dismissBrowser).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0)
})
