/** The server serves the browser app, so they share an origin. */
export function getServerUrl(): string {
  return location.origin
}
