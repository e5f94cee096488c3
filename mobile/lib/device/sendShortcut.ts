import { Platform, type TextInputKeyPressEvent } from 'react-native'

// Safari ends an IME composition before it dispatches the confirming Enter, with this key code.
const IME_KEY_CODE = 229

/** True for Enter in a browser with a hardware keyboard. On a touch keyboard, Enter is a line break. */
export function isSendShortcut(event: TextInputKeyPressEvent): boolean {
  if (Platform.OS !== 'web' || matchMedia('(pointer: coarse)').matches) return false
  const { key, shiftKey, isComposing, keyCode } = event.nativeEvent as unknown as KeyboardEvent
  return key === 'Enter' && !shiftKey && !isComposing && keyCode !== IME_KEY_CODE
}
