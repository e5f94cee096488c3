import { authRoutes } from '@oriel/contract/auth/routes'
import { notificationRoutes } from '@oriel/contract/notifications/routes'
import { SOCKET_CLOSE_CODES } from '@oriel/contract/socket'
import {
  getPushes,
  notifyClient,
  registerPushToken,
  waitForPushJobs
} from '@oriel/test/fixtures/notifications'
import { startSignedInApp } from '@oriel/test/support/appRuntime'
import { test } from '@oriel/test/support/serverTest'
import { expect, vi } from 'vitest'

import { NetworkError } from '@/lib/api/request'

import { TEST_LOGINS } from '../../../dev/server/testLogins'
import { pushTokens } from '../../db/schema/notifications'

const FIREFOX_USER_AGENT =
  'Mozilla/5.0 (Windows NT 10.0; Win64; x64; rv:140.0) Gecko/20100101 Firefox/140.0'

async function signInDevice(server, { deviceName, userAgent = '' }) {
  const email = TEST_LOGINS.member
  await server.signedOut.call(authRoutes.requestCode, { body: { email } })
  await server.signedOut.call(authRoutes.verifyCode, {
    body: { email, code: server.getSignInCode(email), deviceName },
    headers: { 'user-agent': userAgent }
  })
}

test('a phone is named by its model and a browser by its user agent', async ({
  server,
  member
}) => {
  await signInDevice(server, {})
  await signInDevice(server, { userAgent: FIREFOX_USER_AGENT })
  await signInDevice(server, { deviceName: 'Pixel 10', userAgent: 'okhttp/4.12.0' })

  expect(await member.listItems(authRoutes.listDevices)).toMatchObject([
    { name: 'Pixel 10', type: 'phone', isCurrent: false },
    { name: 'Firefox · Windows', type: 'computer', isCurrent: false },
    { name: null, isCurrent: false },
    { isCurrent: true }
  ])
})

test("a refresh updates the device's last activity", async ({ server, member }) => {
  server.clock.setTime('2027-06-20T12:00:00.000Z')
  await member.call(authRoutes.refreshSession, { body: { refreshToken: member.refreshToken } })
  const [device] = await member.listItems(authRoutes.listDevices)
  expect(device.lastActiveAt).toMatch(/^2027-06-20T12/)
})

test('signing a device out ends its tokens, its socket and its pushes', async ({
  server,
  member
}) => {
  const phone = await server.signIn('member')
  await registerPushToken(phone)
  const socket = await phone.connect()
  const devices = await member.listItems(authRoutes.listDevices)

  await member.call(authRoutes.signOutDevice, { params: devices.find((item) => !item.isCurrent) })

  expect((await phone.request(authRoutes.getCurrentUser)).status).toBe(401)
  expect(await socket.closeCode).toBe(SOCKET_CLOSE_CODES.reauthenticate)
  expect(await server.database.$count(pushTokens)).toBe(0)
})

test("signing out the other devices keeps this one and other users' devices", async ({
  server,
  member,
  admin
}) => {
  await server.signIn('member')
  await member.call(authRoutes.signOutOtherDevices)
  for (const client of [member, admin]) {
    expect(await client.listItems(authRoutes.listDevices)).toMatchObject([{ isCurrent: true }])
  }
})

test('a sign-out made offline stops pushes once the phone is back online', async ({
  server,
  member
}) => {
  const { api, session, services, store } = await startSignedInApp(server, 'member')
  const token = 'ab12'
  await api.call(notificationRoutes.registerPushToken, { body: { platform: 'ios', token } })
  const revocation = vi.spyOn(services.authApi, 'revokeSession')
  revocation.mockRejectedValue(new NetworkError('offline'))
  services.hasNetwork$.next(false)
  session.signOut()
  expect(await server.database.$count(pushTokens)).toBe(1)

  revocation.mockRestore()
  services.hasNetwork$.next(true)
  await expect.poll(() => store.getState().session.isRevocationPending).toBe(false)

  await notifyClient(server, member)
  await waitForPushJobs(server)
  expect(getPushes(server, token)).toEqual([])
})
