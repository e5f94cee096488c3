import { FlashList, type FlashListRef } from '@shopify/flash-list'
import {
  type ReactElement,
  type ReactNode,
  type Ref,
  useImperativeHandle,
  useRef,
  useState
} from 'react'
import type { NativeScrollEvent } from 'react-native'

import type { TimelineItem } from '@/lib/chat/timeline'

export type TimelineListHandle = { scrollToEnd: () => void }

export type TimelineListProps = {
  ref: Ref<TimelineListHandle>
  items: TimelineItem[]
  renderItem: (item: TimelineItem) => ReactElement
  /** The key of the row to show first. Without one, the list starts at its end. */
  initialKey?: string
  /** True to stay at the end as rows are added or the keyboard opens. */
  followsEnd: boolean
  onAtEndChange: (isAtEnd: boolean) => void
  onStartReached: () => void
  onEndReached: () => void
}

const END_THRESHOLD = 80
const CONTENT_STYLE = { paddingVertical: 10 }
// Leaves room for a few messages above the initial row.
const INITIAL_SCROLL_PARAMS = { viewOffset: -160 }

/**
 * FlashList updates its pending scroll to the end only while it has a threshold. Removing the
 * threshold would leave that scroll pending, and the next loaded page would trigger it.
 */
function useAutoscrollThreshold(followsEnd: boolean): number | undefined {
  const [hasFollowedEnd, setHasFollowedEnd] = useState(followsEnd)
  if (followsEnd && !hasFollowedEnd) setHasFollowedEnd(true)
  if (followsEnd) return 1
  return hasFollowedEnd ? 0 : undefined
}

/** A bottom-aligned list that keeps its scroll position when rows are prepended. */
export function TimelineList({
  ref,
  items,
  renderItem,
  initialKey,
  followsEnd,
  onAtEndChange,
  ...edgeCallbacks
}: TimelineListProps): ReactNode {
  const listRef = useRef<FlashListRef<TimelineItem>>(null)
  const previousOffset = useRef(0)
  const initialIndex = items.findIndex(({ key }) => key === initialKey)

  function scrollToEnd(): void {
    listRef.current?.scrollToEnd({ animated: false })
  }
  useImperativeHandle(ref, () => ({ scrollToEnd }))

  // Content that fits cannot scroll, so no scroll event reports the position.
  function handleLoad(): void {
    const list = listRef.current
    if (list && list.getChildContainerDimensions().height <= list.getWindowSize().height)
      onAtEndChange(true)
  }

  function handleScroll({
    contentOffset,
    contentSize,
    layoutMeasurement
  }: NativeScrollEvent): void {
    const distanceToEnd = contentSize.height - layoutMeasurement.height - contentOffset.y
    // Growing content also increases the distance. Only scrolling up leaves the end.
    if (distanceToEnd < END_THRESHOLD) onAtEndChange(true)
    else if (contentOffset.y < previousOffset.current) onAtEndChange(false)
    previousOffset.current = contentOffset.y
  }

  return (
    <FlashList
      {...edgeCallbacks}
      {...(initialIndex >= 0 && {
        initialScrollIndex: initialIndex,
        initialScrollIndexParams: INITIAL_SCROLL_PARAMS
      })}
      ref={listRef}
      data={items}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={({ item }) => renderItem(item)}
      maintainVisibleContentPosition={{
        startRenderingFromBottom: true,
        autoscrollToBottomThreshold: useAutoscrollThreshold(followsEnd)
      }}
      onLoad={handleLoad}
      onScroll={({ nativeEvent }) => handleScroll(nativeEvent)}
      onStartReachedThreshold={1}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={CONTENT_STYLE}
    />
  )
}
