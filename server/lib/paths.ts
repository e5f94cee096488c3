import { fileURLToPath } from 'node:url'

/** Resolves against `server/`, the parent of both this file's directory and the bundle's. */
export function resolveServerPath(relativePath: string): string {
  return fileURLToPath(new URL(`../${relativePath}`, import.meta.url))
}

export const WEB_APP_DIRECTORY = resolveServerPath('../mobile/dist/web')
