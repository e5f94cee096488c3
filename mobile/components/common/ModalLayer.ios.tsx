import { createContext, type ReactNode, use, useEffect, useLayoutEffect, useState } from 'react'
import { Keyboard, Modal, View } from 'react-native'
import Animated, { FadeIn } from 'react-native-reanimated'
import { FullWindowOverlay } from 'react-native-screens'

import { useIsScreenFocused } from '@/hooks/navigation'
import { useReducedMotion } from '@/hooks/reducedMotion'
import { waitForModalDismissal } from '@/lib/device/modalDismissal'

import type { ModalLayerProps } from './ModalLayer'

const IsNestedContext = createContext(false)

let previousDismissal = Promise.resolve()

/** Waits for the previous modal's dismissal, so that one action can close a sheet and open another. */
function QueuedModal({ onClose, children }: Omit<ModalLayerProps, 'label'>): ReactNode {
  const [isVisible, setIsVisible] = useState(false)
  useEffect(() => {
    void previousDismissal.then(() => setIsVisible(true))
    return () => {
      previousDismissal = waitForModalDismissal()
    }
  }, [])
  return (
    <Modal
      visible={isVisible}
      transparent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      animationType={useReducedMotion() ? 'none' : 'fade'}
      onRequestClose={onClose}>
      <IsNestedContext value>{children}</IsNestedContext>
    </Modal>
  )
}

/**
 * Only the outermost layer is a Modal. When two nested Modals unmount together, UIKit dismisses
 * only the inner one, and the outer one stays and blocks every touch.
 */
export function ModalLayer({ onClose, children }: ModalLayerProps): ReactNode {
  const isNested = use(IsNestedContext)
  useLayoutEffect(() => Keyboard.dismiss(), [])
  // A notification can open another screen while the layer is mounted.
  if (!useIsScreenFocused()) return null

  const content = (
    <View collapsable={false} className="flex-1" onAccessibilityEscape={() => onClose()}>
      {children}
    </View>
  )
  if (!isNested) return <QueuedModal onClose={onClose}>{content}</QueuedModal>
  return (
    <FullWindowOverlay>
      <Animated.View entering={FadeIn} style={{ flex: 1 }}>
        {content}
      </Animated.View>
    </FullWindowOverlay>
  )
}
