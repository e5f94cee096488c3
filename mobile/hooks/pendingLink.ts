import { useCallback, useEffect, useRef } from 'react'
import { Linking } from 'react-native'

/**
 * Keeps the link that launched the phone app, or the last one that arrived while nobody was signed
 * in. Returns a function that resolves to that link once, and to null afterwards.
 */
export function usePendingLink(isSignedIn: boolean): () => Promise<string | null> {
  // Undefined until the launch link is taken or replaced.
  const pendingUrl = useRef<string | null>(undefined)

  useEffect(() => {
    if (isSignedIn) return
    const listener = Linking.addEventListener('url', ({ url }) => (pendingUrl.current = url))
    return () => listener.remove()
  }, [isSignedIn])

  return useCallback(async () => {
    const url = pendingUrl.current
    pendingUrl.current = null
    return url === undefined ? ((await Linking.getInitialURL()) ?? null) : url
  }, [])
}
