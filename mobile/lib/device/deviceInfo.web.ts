/** The server names a browser by its user agent. */
export function getDeviceName(): string | undefined {
  return undefined
}

/** False outside a secure context. */
export function arePasskeysSupported(): boolean {
  return 'PublicKeyCredential' in window
}
