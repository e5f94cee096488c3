import { Asset } from 'expo-asset'
import libraryAssetId from 'pdfjs-dist/legacy/build/pdf.min.mjs'
import workerAssetId from 'pdfjs-dist/legacy/build/pdf.worker.min.mjs'

export function getPdfJsAssets(): { library: Asset; worker: Asset } {
  return { library: Asset.fromModule(libraryAssetId), worker: Asset.fromModule(workerAssetId) }
}
