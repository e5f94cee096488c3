import './device/pluralRules'

import { ApiError } from '@oriel/contract/errors'
import type { Locale } from '@oriel/contract/fields'
import { createInstance, type TFunction } from 'i18next'

import { en } from '@/locales/en'

import { NetworkError } from './api/request'

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en }
  }
}

export const i18n = createInstance()

void i18n.init({
  resources: { en: { translation: en } },
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  interpolation: { escapeValue: false }
})

/** English is part of the browser's first script. German is loaded on first use. */
export async function changeLanguage(locale: Locale): Promise<void> {
  if (locale === 'de' && !i18n.hasResourceBundle(locale, 'translation')) {
    i18n.addResourceBundle(locale, 'translation', (await import('@/locales/de')).de)
  }
  await i18n.changeLanguage(locale)
}

/** Each area's locale file translates its own codes, under `errors` and `validation`. */
function getCodeKeys(section: 'errors' | 'validation', code: string): string[] {
  return Object.keys(en).map((area) => `${area}.${section}.${code}`)
}

export function translateErrorCode(t: TFunction, code: string, values?: object): string {
  return t(getCodeKeys('errors', code), {
    defaultValue: t('common.errors.unknown'),
    replace: values
  })
}

export function translateError(t: TFunction, error: unknown): string {
  if (error instanceof ApiError) return translateErrorCode(t, error.code, error.details)
  return t(error instanceof NetworkError ? 'common.errors.network' : 'common.errors.unknown')
}

/** Translates a field error such as `too_long:80`, or an API error code shown under a field. */
export function translateFieldError(t: TFunction, fieldError: string): string {
  const [code = '', limit] = fieldError.split(':')
  const keys = [...getCodeKeys('validation', code), ...getCodeKeys('errors', code)]
  return t(keys, { defaultValue: t('common.validation.invalid'), limit })
}
