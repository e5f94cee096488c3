/** Digits and capitals without the look-alikes 0, 1, B, G, I, L, O, S, U and Z. */
export const PASS_CODE_ALPHABET = '23456789ACDEFHJKMNPQRTVWXY'
export const PASS_CODE_LENGTH = 8

const PASS_CODE = new RegExp(`^[${PASS_CODE_ALPHABET}]{${PASS_CODE_LENGTH}}$`)
const PASS_PAYLOAD = /^visit:([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}):([\da-f]{32})$/

type PassKey = { id: string; passToken: string }

/** Returns the text that the pass's QR code holds. */
export function getPassPayload({ id, passToken }: PassKey): string {
  return `visit:${id}:${passToken}`
}

/** `7KQ4 M9XD` */
export function formatPassCode(passCode: string): string {
  return `${passCode.slice(0, 4)} ${passCode.slice(4)}`
}

/** Parses a QR payload, or a pass code in any case and spacing. Returns undefined for other text. */
export function parseScannedCode(text: string): PassKey | { passCode: string } | undefined {
  // A USB scanner types in capitals while Caps Lock is on.
  const [, id, passToken] = PASS_PAYLOAD.exec(text.trim().toLowerCase()) ?? []
  if (id && passToken) return { id, passToken }
  const passCode = text.replace(/[\s-]/g, '').toUpperCase()
  return PASS_CODE.test(passCode) ? { passCode } : undefined
}
