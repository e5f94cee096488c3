import { createContext, type ReactNode, use, useEffect, useState } from 'react'
import { Modal, Platform } from 'react-native'

import { useIsScreenFocused } from '@/hooks/navigation'
import { useReducedMotion } from '@/hooks/reducedMotion'

import { ThemeRoot } from './ThemeRoot'

export type ModalLayerProps = { label: string; onClose: () => void; children: ReactNode }

/** Lets a nested layer tell its parent that it covers it. */
const CoverContext = createContext<((isCovered: boolean) => void) | undefined>(undefined)

/** A transparent layer over the whole window. It is open while it is mounted, and can be nested. */
export function ModalLayer({ label, onClose, children }: ModalLayerProps): ReactNode {
  const [isCovered, setIsCovered] = useState(false)
  const setIsParentCovered = use(CoverContext)
  useEffect(() => {
    setIsParentCovered?.(true)
    return () => setIsParentCovered?.(false)
  }, [setIsParentCovered])

  return (
    <Modal
      // A notification can open another screen while the layer is mounted.
      visible={useIsScreenFocused()}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      // Only the browser renders a nested layer outside its parent.
      aria-hidden={Platform.OS === 'web' && isCovered}
      animationType={useReducedMotion() ? 'none' : 'fade'}
      onRequestClose={onClose}>
      <ThemeRoot>
        <CoverContext value={setIsCovered}>{children}</CoverContext>
      </ThemeRoot>
    </Modal>
  )
}
