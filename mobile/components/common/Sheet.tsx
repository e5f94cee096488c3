import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { TabBarClearanceContext } from '@/hooks/navigation'
import { useIsWideLayout } from '@/hooks/theme'

import { IconButton } from './IconButton'
import { ModalLayer } from './ModalLayer'
import { SheetScrollView } from './SheetScrollView'
import { Text } from './Text'
import { ToastHost } from './ToastHost'
import { KeyboardAvoidingView } from './keyboard'

type Props = {
  title: string
  subtitle?: string
  onClose: () => void
  children?: ReactNode
  footer?: ReactNode
  /** False if `children` contain a `VirtualList`. They then get a fixed height and no padding. */
  scrolls?: boolean
}

/** A bottom sheet on a phone and a dialog in a wide window. It is open while it is mounted. */
export function Sheet({
  title,
  subtitle,
  onClose,
  children,
  footer,
  scrolls = true
}: Props): ReactNode {
  const { t } = useTranslation()
  const isWide = useIsWideLayout()
  const insets = useSafeAreaInsets()
  return (
    <ModalLayer label={title} onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={{ flex: 1 }}>
        <View
          className={`flex-1 items-center ${isWide ? 'justify-center pb-6' : 'justify-end'}`}
          style={{ paddingTop: insets.top + 24 }}>
          <View
            className={`z-10 w-full max-w-[520px] shrink bg-page ${isWide ? 'rounded-3xl border border-line' : 'rounded-t-[28px]'}`}
            style={{ paddingBottom: (isWide ? 0 : insets.bottom) + 8 }}>
            <View className="flex-row items-start gap-2 pb-3 pl-5 pr-2.5 pt-3.5">
              <View className="flex-1 pt-2">
                <Text role="heading" aria-level={2} variant="heading">
                  {title}
                </Text>
                {subtitle ? (
                  <Text variant="small" color="muted" className="-mr-10">
                    {subtitle}
                  </Text>
                ) : null}
              </View>
              <IconButton icon="close" label={t('common.close')} color="muted" onPress={onClose} />
            </View>
            <TabBarClearanceContext value={0}>
              {scrolls ? (
                <SheetScrollView>{children}</SheetScrollView>
              ) : (
                <View className="h-[480px] shrink">{children}</View>
              )}
            </TabBarClearanceContext>
            {footer ? <View className="gap-2 px-5 pb-3 pt-2">{footer}</View> : null}
          </View>
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={onClose}
            className="absolute inset-0 bg-scrim"
          />
        </View>
      </KeyboardAvoidingView>
      {/* A modal covers the root's toasts. The library shows them in the newest host. */}
      <ToastHost />
    </ModalLayer>
  )
}
