import { FlashList } from '@shopify/flash-list'
import type { ComponentType, ReactElement, ReactNode } from 'react'
import { Platform, View } from 'react-native'

import { PAGE_PADDING } from '@/constants/theme'
import { useBottomInset } from '@/hooks/navigation'
import { usePullToRefresh } from '@/hooks/pullToRefresh'

import { Divider } from './Divider'
import { InsetDivider } from './InsetDivider'
import { type QueryState, QueryView } from './QueryView'
import { Skeleton } from './Skeleton'
import { VirtualListCell } from './VirtualListCell'

// A fast scroll mounts many rows ahead, which FlashList keeps for reuse without a default limit.
const MAX_RECYCLED_ROWS = 20

type Paging = {
  hasNextPage?: boolean
  fetchNextPage?: () => Promise<unknown>
  isFetchingNextPage?: boolean
}

type Props<Item> = {
  query: QueryState<Item[]> & Paging
  renderItem: (item: Item, index: number) => ReactElement
  empty?: ReactElement
  header?: ReactElement
  /** Defaults to a hairline. */
  separator?: ComponentType | null
  /** False if the rows have their own side padding. */
  isPadded?: boolean
}

/** A virtualized list with its loading, error and empty states. Use in `<Screen scrolls={false}>`. */
export function VirtualList<Item extends { id: string | number }>({
  query,
  renderItem,
  empty,
  header,
  isPadded = true,
  separator = isPadded ? Divider : InsetDivider
}: Props<Item>): ReactNode {
  const paddingBottom = useBottomInset() + PAGE_PADDING
  const refreshProps = usePullToRefresh(query.refetch)

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage?.()
  }

  return (
    <QueryView
      query={query}
      skeleton={
        <View className="px-5 pt-2">
          <Skeleton />
        </View>
      }>
      {(items) => (
        <FlashList
          {...refreshProps}
          data={items}
          keyExtractor={({ id }) => String(id)}
          renderItem={({ item, index }) => renderItem(item, index)}
          CellRendererComponent={VirtualListCell}
          ItemSeparatorComponent={separator}
          ListHeaderComponent={header}
          ListEmptyComponent={empty}
          ListFooterComponent={query.isFetchingNextPage ? <Skeleton rowCount={1} /> : null}
          maxItemsInRecyclePool={MAX_RECYCLED_ROWS}
          onEndReached={loadNextPage}
          maintainVisibleContentPosition={{ disabled: true }}
          // The keyboard covers the last rows. The browser's version would blur at any scroll.
          keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ paddingHorizontal: isPadded ? PAGE_PADDING : 0, paddingBottom }}
        />
      )}
    </QueryView>
  )
}
