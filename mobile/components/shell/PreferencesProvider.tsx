import { StatusBar } from 'expo-status-bar'
import { setBackgroundColorAsync } from 'expo-system-ui'
import { type ReactNode, useEffect, useState } from 'react'
import { I18nextProvider } from 'react-i18next'
import { View } from 'react-native'

import { ThemeRoot } from '@/components/common/ThemeRoot'
import { PALETTES } from '@/constants/theme'
import { useAppSelector } from '@/hooks/runtime'
import { useLocale } from '@/hooks/session'
import { ColorSchemeContext, useSystemColorScheme } from '@/hooks/theme'
import { applySystemChrome } from '@/lib/device/systemChrome'
import { changeLanguage, i18n } from '@/lib/i18n'
import { showErrorToast } from '@/lib/toast'

type Props = { children: ReactNode }

/** Applies the appearance and the language. */
export function PreferencesProvider({ children }: Props): ReactNode {
  const locale = useLocale()
  const appearance = useAppSelector(({ preferences }) => preferences.appearance)
  const systemScheme = useSystemColorScheme()
  const scheme = appearance === 'system' ? systemScheme : appearance

  const [hasLanguage, setHasLanguage] = useState(i18n.language === locale)
  useEffect(() => {
    changeLanguage(locale)
      .catch(showErrorToast)
      .finally(() => setHasLanguage(true))
  }, [locale])
  useEffect(() => applySystemChrome({ appearance, locale }), [appearance, locale])
  useEffect(() => void setBackgroundColorAsync(PALETTES[scheme].page), [scheme])

  return (
    <I18nextProvider i18n={i18n}>
      <ColorSchemeContext value={scheme}>
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
        <ThemeRoot>
          <View className="flex-1 bg-page">{hasLanguage && children}</View>
        </ThemeRoot>
      </ColorSchemeContext>
    </I18nextProvider>
  )
}
