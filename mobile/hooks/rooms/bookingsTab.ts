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
