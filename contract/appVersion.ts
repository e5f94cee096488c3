import { defineErrors } from './errors'

export const APP_VERSION_HEADER = 'x-oriel-version'
export const APP_VERSION_PATTERN = /^\d+\.\d+\.\d+$/

export const appVersionErrors = defineErrors({
  app_outdated: [426, 'This version of Oriel is too old; update it to continue']
})

export function isOlderVersion(version: string, otherVersion: string): boolean {
  return version.localeCompare(otherVersion, 'en', { numeric: true }) < 0
}
