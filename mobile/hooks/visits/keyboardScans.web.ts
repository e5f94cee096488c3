import { useIsFocused } from '@react-navigation/native'
import { useEffect, useEffectEvent } from 'react'

const MAX_KEY_INTERVAL_MS = 1000

/** Reports what a USB scanner types, up to its Enter, while no text field has the focus. */
export function useKeyboardScans(onScan: (code: string) => void): void {
  const isFocused = useIsFocused()
  const handleScan = useEffectEvent(onScan)
  useEffect(() => {
    if (!isFocused) return undefined
    let buffer = ''
    let lastKeyTimeMs = 0

    function handleKeyDown(event: KeyboardEvent): void {
      if (event.target instanceof HTMLInputElement) return
      if (event.timeStamp - lastKeyTimeMs > MAX_KEY_INTERVAL_MS) buffer = ''
      lastKeyTimeMs = event.timeStamp
      if (event.key.length === 1 && event.key !== ' ') buffer += event.key
      if (event.key !== 'Enter' || buffer === '') return
      // The scanner's Enter must not also press the focused button.
      event.preventDefault()
      event.stopPropagation()
      handleScan(buffer)
      buffer = ''
    }

    window.addEventListener('keydown', handleKeyDown, { capture: true })
    return () => window.removeEventListener('keydown', handleKeyDown, { capture: true })
  }, [isFocused])
}
