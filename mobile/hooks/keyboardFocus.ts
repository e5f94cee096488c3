import { type ComponentRef, type RefObject, useEffect, useRef } from 'react'
import type { TextInput } from 'react-native'

import { hasHardwareKeyboard } from '@/lib/device/hardwareKeyboard'

type Input = ComponentRef<typeof TextInput>

function focusAtEnd(input: Input | null): void {
  input?.focus()
  // A browser puts the caret before text that the user has not typed, such as a restored draft.
  if (input instanceof HTMLTextAreaElement) input.selectionStart = input.value.length
}

/**
 * Focuses the returned ref's input whenever `isEnabled` becomes true. It does nothing on a touch
 * device, where the focus would raise the keyboard over the content.
 */
export function useKeyboardFocus(isEnabled: boolean): RefObject<Input | null> {
  const inputRef = useRef<Input>(null)
  useEffect(() => {
    if (!isEnabled || !hasHardwareKeyboard()) return undefined
    // A sheet records its opener, and later refocuses it, in effects that must run first.
    const frameId = requestAnimationFrame(() => focusAtEnd(inputRef.current))
    return () => cancelAnimationFrame(frameId)
  }, [isEnabled])
  return inputRef
}
