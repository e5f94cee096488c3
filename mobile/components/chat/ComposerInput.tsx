import { MESSAGE_MAX_LENGTH } from '@oriel/contract/chat/schemas'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { TextInput, type TextInputKeyPressEvent, View } from 'react-native'

import { IconButton } from '@/components/common/IconButton'
import { Text } from '@/components/common/Text'
import { useKeyboardFocus } from '@/hooks/keyboardFocus'
import { useIsScreenFocused } from '@/hooks/navigation'
import { useIsCompactLayout, usePalette } from '@/hooks/theme'
import { isSendShortcut } from '@/lib/device/hardwareKeyboard'

type Props = {
  label: string
  value: string
  onChange: (text: string) => void
  canSend: boolean
  onSend: () => void
  isNote?: boolean
  /** True while a sheet that adds to the draft is open. The input takes the focus after it. */
  isCovered?: boolean
  leading?: ReactNode
}

export function ComposerInput({
  label,
  value,
  onChange,
  canSend,
  onSend,
  isNote,
  isCovered,
  leading
}: Props): ReactNode {
  const { t } = useTranslation()
  const palette = usePalette()
  const inputRef = useKeyboardFocus(useIsScreenFocused() && !isCovered)
  const shortLabel = t(isNote ? 'inbox.notes.label' : 'chat.composer.message')
  const placeholder = useIsCompactLayout() ? shortLabel : label
  const [isFocused, setIsFocused] = useState(false)
  // No `maxLength`: it would cut a long paste without telling the user.
  const excessLength = value.trim().length - MESSAGE_MAX_LENGTH
  const isSendable = canSend && excessLength <= 0

  function handleKeyPress(event: TextInputKeyPressEvent): void {
    if (!isSendShortcut(event)) return
    event.preventDefault()
    if (isSendable) onSend()
  }

  return (
    <View className="gap-1 px-3 py-2.5">
      {excessLength > 0 && (
        <Text role="alert" variant="small" color="bad" className="px-2">
          {t('chat.composer.tooLong', { count: excessLength })}
        </Text>
      )}
      <View className="flex-row items-end gap-2">
        {leading}
        <TextInput
          ref={inputRef}
          multiline
          aria-label={label}
          placeholder={placeholder}
          placeholderTextColor={isNote ? palette.warn : palette.muted}
          value={value}
          onChangeText={onChange}
          onKeyPress={handleKeyPress}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          maxFontSizeMultiplier={1.6}
          className={`max-h-36 min-h-11 min-w-0 flex-1 rounded-[22px] border px-4 py-[11px] font-inter text-[16px] text-text ${isNote ? 'bg-warn-soft' : 'bg-soft'} ${isFocused ? 'border-field' : 'border-transparent'}`}
        />
        <IconButton
          isFilled
          icon="arrow-up"
          label={t(isNote ? 'inbox.notes.add' : 'chat.composer.send')}
          disabled={!isSendable}
          onPress={onSend}
        />
      </View>
    </View>
  )
}
