import { Platform, type TextInputKeyPressEvent } from 'react-native'

// Safari ends an IME composition before it dispatches the confirming Enter, with this key code.
const IME_KEY_CODE = 229

/** True in a browser whose main pointer is not a finger. */
export function hasHardwareKeyboard(): boolean {
  return Platform.OS === 'web' && !matchMedia('(pointer: coarse)').matches
}

/** True for Enter on a hardware keyboard. On a touch keyboard, Enter is a line break. */
export function isSendShortcut(event: TextInputKeyPressEvent): boolean {
  if (!hasHardwareKeyboard()) return false
  const { key, shiftKey, isComposing, keyCode } = event.nativeEvent as unknown as KeyboardEvent
  return key === 'Enter' && !shiftKey && !isComposing && keyCode !== IME_KEY_CODE
}
