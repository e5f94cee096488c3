import { useState } from 'react'
import { useIsWideLayout } from '../theme'
import { CommonActions, useNavigation, useRoute } from '@react-navigation/native'

export const BOOKINGS_VIEWS = ['rooms', 'mine', 'visitors'] as const
export type BookingsView = (typeof BOOKINGS_VIEWS)[number]

/** The tab's view is a route parameter, so that `/bookings?view=visitors` survives a reload. */
export function useBookingsView(): [BookingsView, (view: BookingsView) => void] {
  const navigation = useNavigation()
  const params: { view?: string } | undefined = useRoute().params
  return [
    BOOKINGS_VIEWS.find((view) => view === params?.view) ?? 'rooms',
    (view) => navigation.dispatch(CommonActions.setParams({ view }))
  ]
}

export function useOpenBookingsTab(): (view: BookingsView) => void {
  const navigation = useNavigation()
  return (view) =>
    navigation.dispatch(
      CommonActions.navigate('Tabs', { screen: 'Bookings', params: { view } }, { pop: true })
    )
}

/** A wide window previews one of `items`, the first by default. A narrow one calls `openItem`. */
export function usePreviewSelection<Item extends { id: string }>(
  items: Item[] | undefined,
  openItem: (item: Item) => void
): { selectedItem?: Item; selectItem: (item: Item) => void } {
  const [selectedId, setSelectedId] = useState<string>()
  if (!useIsWideLayout()) return { selectItem: openItem }
  return {
    selectedItem: items?.find(({ id }) => id === selectedId) ?? items?.[0],
    selectItem: ({ id }) => setSelectedId(id)
  }
}
