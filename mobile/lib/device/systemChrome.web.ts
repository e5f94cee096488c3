import '../../web.css'

import type { SystemChrome } from './systemChrome'

export function applySystemChrome({ appearance, locale }: SystemChrome): void {
  document.documentElement.style.colorScheme = appearance === 'system' ? 'light dark' : appearance
  document.documentElement.lang = locale
}
