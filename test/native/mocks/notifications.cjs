// expo-notifications ships no mock. This one is a phone on which the permission was never asked.
jest.mock('expo-notifications', () => {
  const createListenerMock = () => jest.fn(() => ({ remove: jest.fn() }))
  return {
    AndroidImportance: { HIGH: 6 },
    setNotificationHandler: jest.fn(),
    getPermissionsAsync: jest.fn(async () => ({ granted: false, canAskAgain: true })),
    requestPermissionsAsync: jest.fn(async () => ({ granted: false, canAskAgain: true })),
    getDevicePushTokenAsync: jest.fn(async () => ({ data: 'ab12' })),
    addPushTokenListener: createListenerMock(),
    getLastNotificationResponse: jest.fn(() => null),
    clearLastNotificationResponse: jest.fn(),
    addNotificationResponseReceivedListener: createListenerMock(),
    setNotificationChannelAsync: jest.fn(async () => null),
    setBadgeCountAsync: jest.fn(async () => true),
    getPresentedNotificationsAsync: jest.fn(async () => []),
    dismissNotificationAsync: jest.fn(async () => undefined)
  }
})
