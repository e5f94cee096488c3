import { Asset } from 'expo-asset'
import decoderAsset from 'zxing-wasm/reader/zxing_reader.wasm'

/** Points expo-camera's decoder at our own copy of its WebAssembly. Its default is a CDN. */
export async function prepareQrDecoder(): Promise<void> {
  const { prepareZXingModule } = await import('barcode-detector')
  prepareZXingModule({ overrides: { locateFile: () => Asset.fromModule(decoderAsset).uri } })
}
