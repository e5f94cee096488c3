import { LOCALES } from '@oriel/contract/fields'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { useLocale, useUpdateProfile } from '@/hooks/session'

import { SettingRow } from './SettingRow'

export function LanguageRow(): ReactNode {
  const { t } = useTranslation()
  const update = useUpdateProfile()
  return (
    <SettingRow
      icon="language-outline"
      title={t('more.language')}
      options={LOCALES.map((value) => ({ value, title: t(`common.languages.${value}`) }))}
      value={useLocale()}
      onChange={(locale) => update.mutate({ body: { locale } })}
    />
  )
}
