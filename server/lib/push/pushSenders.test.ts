import { generateKeyPairSync } from 'node:crypto'

import { startTcpProxy } from '@oriel/test/support/tcpProxy'
import { expect, onTestFinished, test, vi } from 'vitest'
import { z } from 'zod'

import { startPushStandIn } from '../../../dev/server/standIns/push'
import { exportPrivateKey } from '../../../dev/server/standIns/push/pushService'
import { createPushSenders, listPushPlatforms } from './pushSenders'
import { apnsSettings, fcmSettings } from './settings'
import { TokenCache } from './TokenCache'

const settingsSchema = z.object({ ...apnsSettings, ...fcmSettings })
const TOKENS = { ios: 'ab12', android: 'instance:ab12' }
const MESSAGE = {
  notificationId: 'id',
  kind: 'chat',
  title: 'Title',
  body: 'Body',
  path: '/chat',
  unreadCount: 1
}

async function startSenders(getOverrides = async (_environment) => ({})) {
  const standIn = await startPushStandIn()
  onTestFinished(standIn.stop)
  const environment = { ...standIn.environment, ...(await getOverrides(standIn.environment)) }
  const senders = createPushSenders(settingsSchema.parse(environment))
  const send = (platform, token = TOKENS[platform]) => senders[platform].send(token, MESSAGE)
  return { standIn, send }
}

test.for(['ios', 'android'])(
  '%s: an outage rejects, and a later send succeeds',
  async (platform) => {
    const { standIn, send } = await startSenders()
    // The first outage meets an empty token cache, and the second a filled one.
    for (let outage = 0; outage < 2; outage += 1) {
      standIn.isAvailable = false
      await expect(send(platform)).rejects.toThrow('503')
      standIn.isAvailable = true
      expect(await send(platform)).toEqual({ status: 'accepted' })
    }
  }
)

test.for(['ios', 'android'])('%s: a malformed token is reported as dead', async (platform) => {
  const { send } = await startSenders()
  expect(await send(platform, 'malformed')).toEqual({ status: 'dead_token' })
})

test('wrong credentials are a refusal, and do not mark the token as dead', async () => {
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' })
  const { send } = await startSenders(async () => ({
    APNS_PRIVATE_KEY: exportPrivateKey(privateKey),
    FCM_PROJECT_ID: 'another-project'
  }))
  expect(await send('ios')).toEqual({ status: 'refused', reason: 'InvalidProviderToken' })
  expect(await send('android')).toMatchObject({ status: 'refused' })
})

test('APNs is reached again after its connection is cut', async () => {
  let proxy
  const { send } = await startSenders(async ({ APNS_URL }) => {
    proxy = await startTcpProxy(() => ({ port: Number(new URL(APNS_URL).port) }))
    return { APNS_URL: proxy.url }
  })
  onTestFinished(proxy.stop)
  await send('ios')
  proxy.cutConnections()
  await expect.poll(() => send('ios')).toEqual({ status: 'accepted' })
})

test('the APNs provider token is renewed before it is an hour old', async () => {
  const { send } = await startSenders()
  await send('ios')
  vi.setSystemTime(Date.now() + 61 * 60_000)
  onTestFinished(() => void vi.useRealTimers())
  expect(await send('ios')).toEqual({ status: 'accepted' })
})

test('concurrent sends share one bearer token', async () => {
  const createToken = vi.fn(async () => 'token')
  const cache = new TokenCache(createToken, 60_000)
  await Promise.all([cache.getToken(), cache.getToken()])
  expect(createToken).toHaveBeenCalledOnce()
})

test('a key may be written on one line', async () => {
  const { send } = await startSenders(async ({ FCM_PRIVATE_KEY }) => ({
    FCM_PRIVATE_KEY: FCM_PRIVATE_KEY.replaceAll('\n', '\\n')
  }))
  expect(await send('android')).toEqual({ status: 'accepted' })
})

test('a key of the wrong type is an invalid setting', async () => {
  const start = startSenders(async ({ FCM_PRIVATE_KEY }) => ({ APNS_PRIVATE_KEY: FCM_PRIVATE_KEY }))
  await expect(start).rejects.toThrow('must be an EC private key')
})

test('a server without credentials has no push platform', () => {
  expect(listPushPlatforms(createPushSenders({}))).toEqual([])
})
