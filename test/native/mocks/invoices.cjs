// Metro turns these scripts into asset ids.
jest.mock('pdfjs-dist/legacy/build/pdf.min.mjs', () => 1)
jest.mock('pdfjs-dist/legacy/build/pdf.worker.min.mjs', () => 2)

jest.mock('react-native-webview', () => ({ WebView: require('react-native').View }))
