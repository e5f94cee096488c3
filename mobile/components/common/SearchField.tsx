import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { TextInput, View } from 'react-native'

import { usePalette } from '@/hooks/theme'

import { Icon } from './Icon'
import { IconButton } from './IconButton'

type Props = {
  label: string
  value: string
  onChange: (value: string) => void
  autoFocus?: boolean
}

export function SearchField({ label, value, onChange, autoFocus }: Props): ReactNode {
  const { t } = useTranslation()
  const [isFocused, setIsFocused] = useState(false)
  return (
    <View
      className={`flex-row items-center gap-2.5 rounded-2xl border bg-soft pl-3.5 ${isFocused ? 'border-field' : 'border-soft'}`}>
      <Icon name="search-outline" size={20} color="muted" />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={usePalette().muted}
        value={value}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={100}
        maxFontSizeMultiplier={2}
        className="min-h-11 min-w-0 flex-1 font-inter text-[16px] text-text"
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          color="muted"
          label={t('common.clear')}
          onPress={() => onChange('')}
        />
      )}
    </View>
  )
}
