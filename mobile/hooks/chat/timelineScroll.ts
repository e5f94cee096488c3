import type { FlashListProps, FlashListRef } from '@shopify/flash-list'
import { type RefObject, useRef, useState } from 'react'
import type { NativeScrollEvent, ScrollViewInstance } from 'react-native'

import type { TimelineItem } from '@/lib/chat/timeline'

type TimelineScroll = {
  isAtEnd: boolean
  scrollToEnd: () => void
  listProps: Pick<FlashListProps<TimelineItem>, 'onScroll' | 'onLayout' | 'onContentSizeChange'> & {
    ref: RefObject<FlashListRef<TimelineItem> | null>
  }
}

const END_THRESHOLD = 80

/** Keeps the list at its end as rows are added or the keyboard opens, until the user scrolls up. */
export function useTimelineScroll(startsAtEnd: boolean): TimelineScroll {
  const ref = useRef<FlashListRef<TimelineItem>>(null)
  const previousOffset = useRef(0)
  const [isAtEnd, setIsAtEnd] = useState(startsAtEnd)

  function scrollToEnd(): void {
    setIsAtEnd(true)
    // FlashList's own scrollToEnd suspends its position correction while it animates through rows.
    const scrollView = ref.current?.getNativeScrollRef() as unknown as
      ScrollViewInstance | undefined
    scrollView?.scrollToEnd({ animated: false })
  }

  function followEnd(): void {
    if (isAtEnd) scrollToEnd()
  }

  function handleScroll({
    contentOffset,
    contentSize,
    layoutMeasurement
  }: NativeScrollEvent): void {
    const distanceToEnd = contentSize.height - layoutMeasurement.height - contentOffset.y
    // Growing content also increases the distance. Only scrolling up leaves the end.
    if (distanceToEnd < END_THRESHOLD) setIsAtEnd(true)
    else if (contentOffset.y < previousOffset.current) setIsAtEnd(false)
    previousOffset.current = contentOffset.y
  }

  return {
    isAtEnd,
    scrollToEnd,
    listProps: {
      ref,
      onScroll: ({ nativeEvent }) => handleScroll(nativeEvent),
      onLayout: followEnd,
      onContentSizeChange: followEnd
    }
  }
}
