import { useEffect, useState } from 'react'

const DEBOUNCE_MS = 200

/** Returns the trimmed `text` once the user pauses typing, and an empty text at once. */
export function useSearchTerm(text: string): string {
  const trimmed = text.trim()
  const [term, setTerm] = useState(trimmed)
  useEffect(() => {
    const timer = setTimeout(() => setTerm(trimmed), DEBOUNCE_MS)
    return () => clearTimeout(timer)
  }, [trimmed])
  return trimmed === '' ? '' : term
}
