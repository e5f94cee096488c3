import { useIsFocused } from '@react-navigation/native'
import { type ReactNode, useEffect, useState } from 'react'

type Props = { children: ReactNode }

const MOUNT_DELAY_MS = 1500

/** A link opens its screen on top of a tab. Mounting that tab later lets the screen draw first. */
export function DeferredWhileCovered({ children }: Props): ReactNode {
  const [isMounted, setIsMounted] = useState(false)
  if (useIsFocused() && !isMounted) setIsMounted(true)
  useEffect(() => {
    const timer = setTimeout(() => setIsMounted(true), MOUNT_DELAY_MS)
    return () => clearTimeout(timer)
  }, [])
  return isMounted && children
}
