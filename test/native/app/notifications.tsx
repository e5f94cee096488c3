import { randomBytes, randomUUID } from 'node:crypto'

import { chatRoutes } from '@oriel/contract/chat/routes'
import { notificationRoutes } from '@oriel/contract/notifications/routes'
import { screen, waitFor } from '@testing-library/react-native'
import * as Notifications from 'expo-notifications'
import { Platform } from 'react-native'

import { navigationRef } from '@/app/navigation/linking'
import { ApiClient } from '@/lib/api/ApiClient'

import { renderApp } from '../renderApp'

// Tests share a server, and no screen scenario reads this user's conversations.
const LOGIN = 'admin@corvid.example'
let apiCall

function setPermission(granted: boolean, canAskAgain = true) {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted, canAskAgain })
}

function setNewDeviceToken() {
  const token = randomBytes(32).toString('hex')
  Notifications.getDevicePushTokenAsync.mockResolvedValue({ data: token })
  return token
}

function createTapResponse(path: string) {
  return { notification: { request: { content: { data: { path } } } } }
}

/** Resolves once the server has accepted a call of `route` with `input`. */
async function waitForApiCall(route, input) {
  await waitFor(() => expect(apiCall).toHaveBeenCalledWith(route, input))
  const callIndex = apiCall.mock.calls.findLastIndex(([calledRoute]) => calledRoute === route)
  await apiCall.mock.results[callIndex].value
}

function waitForRegistration(token: string) {
  const body = { platform: Platform.OS, token }
  return waitForApiCall(notificationRoutes.registerPushToken, { body })
}

function waitForScreen(name: string) {
  return waitFor(() => {
    expect(navigationRef.isReady() && navigationRef.getCurrentRoute().name).toBe(name)
  })
}

async function sendMessage({ api, outbox, clock, store }) {
  const { items } = await api.call(chatRoutes.listConversations, {})
  const frame = { clientId: randomUUID(), conversationId: items[0].id, body: 'Good morning' }
  outbox.enqueue({ frame, imageAspectRatio: null, queuedAt: clock.now() })
  await waitFor(() => expect(store.getState().outbox).toEqual([]))
}

beforeEach(() => {
  apiCall = jest.spyOn(ApiClient.prototype, 'call')
})
afterEach(() => setPermission(false))

test('the device token is registered after sign-in', async () => {
  setPermission(true)
  const token = setNewDeviceToken()
  await renderApp({ login: LOGIN })
  await waitForRegistration(token)
})

test('a token that the system replaces is registered', async () => {
  setPermission(true)
  await renderApp({ login: LOGIN })
  await waitFor(() => expect(Notifications.addPushTokenListener).toHaveBeenCalled())

  const token = setNewDeviceToken()
  Notifications.addPushTokenListener.mock.lastCall[0]({ data: token })

  await waitForRegistration(token)
})

test('the permission is requested after the first message, and not at start', async () => {
  const token = setNewDeviceToken()
  Notifications.requestPermissionsAsync.mockImplementationOnce(async () => setPermission(true))
  const runtime = await renderApp({ login: LOGIN })
  await waitForApiCall(notificationRoutes.deletePushToken, {})
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled()

  await sendMessage(runtime)

  await waitForRegistration(token)
})

test('a refused permission is explained, with a link to the system settings', async () => {
  setPermission(false, false)
  await renderApp({ login: LOGIN, path: '/notifications/settings' })
  await screen.findByText('Alerts are blocked')
  expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen()
})

test("a tap that launches the app opens the notification's screen above Home", async () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce(createTapResponse('/office'))
  await renderApp({ login: LOGIN })

  await waitForScreen('MyOffice')
  navigationRef.goBack()
  await waitForScreen('Home')
})

test('a tap while the app runs opens a screen, a tab or, for an unknown path, the list', async () => {
  const { addNotificationResponseReceivedListener: addListener } = Notifications
  await renderApp({ login: LOGIN })
  await waitFor(() => expect(addListener).toHaveBeenCalled())

  const screensByPath = { '/profile': 'Profile', '/chat': 'Chat', '/unknown': 'Notifications' }
  for (const [path, name] of Object.entries(screensByPath)) {
    addListener.mock.lastCall[0](createTapResponse(path))
    await waitForScreen(name)
  }
})

test('signing out removes the shown notifications and the badge', async () => {
  const { session } = await renderApp({ login: LOGIN })
  await waitFor(() => expect(Notifications.getPresentedNotificationsAsync).toHaveBeenCalled())
  Notifications.getPresentedNotificationsAsync.mockResolvedValueOnce([
    { request: { identifier: 'shown' } }
  ])

  session.signOut()

  await waitFor(() => expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith('shown'))
  expect(Notifications.setBadgeCountAsync).toHaveBeenLastCalledWith(0)
})
