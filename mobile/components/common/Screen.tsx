import { type ReactNode, useEffect } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useAppNavigation, useBottomInset } from '@/hooks/navigation'
import { useIsWideLayout } from '@/hooks/theme'

import { Divider } from './Divider'
import { OfflineBanner } from './OfflineBanner'
import type { QueryState } from './QueryView'
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader'
import { ScreenScrollView } from './ScreenScrollView'

const WIDTH_CLASSES = { regular: 'max-w-[720px]', wide: 'max-w-[1120px]', full: '' }

type Props = ScreenHeaderProps & {
  children: ReactNode
  /** The screen's main query. Its age is shown in the offline banner. */
  query?: Pick<QueryState, 'dataUpdatedAt'>
  /** Fixed under the header: a search field or filter chips. */
  toolbar?: ReactNode
  /** The main action, fixed at the bottom and above the keyboard. */
  footer?: ReactNode
  /** False if `children` scroll by themselves. They then get no padding. */
  scrolls?: boolean
  /** Draws a hairline under the header, and leaves no gap under the offline banner. */
  hasDivider?: boolean
  /** The content's maximum width in a wide window. */
  width?: keyof typeof WIDTH_CLASSES
}

export function Screen({
  children,
  query,
  toolbar,
  footer,
  scrolls = true,
  hasDivider,
  width = 'regular',
  ...headerProps
}: Props): ReactNode {
  const navigation = useAppNavigation()
  const { top, left, right } = useSafeAreaInsets()
  const bottomInset = useBottomInset()
  const isWide = useIsWideLayout()
  const column = `w-full self-center ${WIDTH_CLASSES[width]}`
  const { title } = headerProps
  useEffect(() => navigation.setOptions({ title }), [navigation, title])

  const footerBar = footer ? (
    <View className="border-t border-line bg-page" style={{ paddingBottom: bottomInset }}>
      <View className={`items-end px-5 py-3 ${column}`}>
        <View className={`w-full gap-2 ${isWide && width === 'wide' ? 'max-w-[380px]' : ''}`}>
          {footer}
        </View>
      </View>
    </View>
  ) : undefined

  return (
    <View
      className="flex-1 bg-page"
      style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}>
      <View className={column}>
        <ScreenHeader {...headerProps} />
      </View>
      {hasDivider && <Divider />}
      <OfflineBanner updatedAtMs={query?.dataUpdatedAt} hasGap={!hasDivider} />
      {toolbar ? <View className={`gap-2 px-5 pb-2 ${column}`}>{toolbar}</View> : null}
      {scrolls ? (
        <ScreenScrollView footer={footerBar}>
          <View className={`grow gap-4 px-5 ${column}`}>{children}</View>
        </ScreenScrollView>
      ) : (
        <>
          <View className={`flex-1 ${column}`}>{children}</View>
          {footerBar}
        </>
      )}
    </View>
  )
}
