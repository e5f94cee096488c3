import { type CSSProperties, type ReactNode, useEffect, useImperativeHandle, useRef } from 'react'

import type { TimelineListProps } from './TimelineList'

const END_THRESHOLD = 80
const PAGING_THRESHOLD = 600

// Rows are not recycled here, so find-in-page and text selection cover every loaded message. A
// reversed column measures its scroll offset from the end, so prepended rows do not move the view.
const SCROLLER_STYLE: CSSProperties = {
  display: 'flex',
  flex: 1,
  flexDirection: 'column-reverse',
  overflowY: 'auto'
}
const CONTENT_STYLE: CSSProperties = { paddingBlock: 10 }
const ROW_STYLE: CSSProperties = { display: 'flex', flexDirection: 'column' }

function scrollRowIntoView(row: HTMLElement | null): void {
  row?.scrollIntoView({ block: 'center' })
}

export function TimelineList({
  ref,
  items,
  renderItem,
  initialKey,
  onAtEndChange,
  onStartReached,
  onEndReached
}: TimelineListProps): ReactNode {
  const scrollerRef = useRef<HTMLDivElement>(null)
  useImperativeHandle(ref, () => ({ scrollToEnd: () => scrollerRef.current?.scrollTo({ top: 0 }) }))

  // An initial row near the end needs no scrolling, so no scroll event reports the position.
  useEffect(() => {
    if (scrollerRef.current?.scrollTop === 0) onAtEndChange(true)
  }, [onAtEndChange])

  function handleScroll({ scrollTop, scrollHeight, clientHeight }: HTMLElement): void {
    const distanceToEnd = -scrollTop
    onAtEndChange(distanceToEnd < END_THRESHOLD)
    if (scrollHeight - clientHeight - distanceToEnd < PAGING_THRESHOLD) onStartReached()
    if (distanceToEnd < PAGING_THRESHOLD) onEndReached()
  }

  return (
    <div
      ref={scrollerRef}
      style={SCROLLER_STYLE}
      onScroll={({ currentTarget }) => handleScroll(currentTarget)}>
      <div role="log" style={CONTENT_STYLE}>
        {items.map((item) => (
          <div
            key={item.key}
            ref={item.key === initialKey ? scrollRowIntoView : undefined}
            style={ROW_STYLE}>
            {renderItem(item)}
          </div>
        ))}
      </div>
    </div>
  )
}
