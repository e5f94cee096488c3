import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { useAppSelector } from '@/hooks/runtime'
import { APPEARANCES, preferenceActions } from '@/lib/store/preferencesSlice'

import { SettingRow } from './SettingRow'

export function AppearanceRow(): ReactNode {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  return (
    <SettingRow
      icon="contrast-outline"
      title={t('more.appearance')}
      options={APPEARANCES.map((value) => ({ value, title: t(`more.appearances.${value}`) }))}
      value={useAppSelector(({ preferences }) => preferences.appearance)}
      onChange={(appearance) => dispatch(preferenceActions.changed({ appearance }))}
    />
  )
}
