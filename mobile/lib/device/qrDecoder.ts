/** A phone decodes QR codes with its system scanner, which needs no preparation. */
export function prepareQrDecoder(): Promise<void> {
  return Promise.resolve()
}
