import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { TextInput, View } from 'react-native'

import { useKeyboardFocus } from '@/hooks/keyboardFocus'
import { usePalette } from '@/hooks/theme'

import { Icon } from './Icon'
import { IconButton } from './IconButton'

type Props = {
  label: string
  value: string
  onChange: (value: string) => void
  /** `hardwareKeyboard` leaves a touch keyboard closed, for a field above a list to pick from. */
  autoFocus?: boolean | 'hardwareKeyboard'
}

export function SearchField({ label, value, onChange, autoFocus }: Props): ReactNode {
  const { t } = useTranslation()
  const [isFocused, setIsFocused] = useState(false)
  const inputRef = useKeyboardFocus(autoFocus === 'hardwareKeyboard')
  return (
    <View
      className={`flex-row items-center gap-2.5 rounded-2xl border bg-soft pl-3.5 ${isFocused ? 'border-field' : 'border-soft'}`}>
      <Icon name="search-outline" size={20} color="muted" />
      <TextInput
        ref={inputRef}
        aria-label={label}
        placeholder={label}
        placeholderTextColor={usePalette().muted}
        value={value}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus={autoFocus === true}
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
