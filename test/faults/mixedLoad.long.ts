import { randomUUID } from 'node:crypto'
import { setTimeout as sleep } from 'node:timers/promises'

import { invoiceRoutes } from '@oriel/contract/invoices/routes'
import { roomRoutes } from '@oriel/contract/rooms/routes'
import { addDays, getLocalDate } from '@oriel/contract/time'
import { visitRoutes } from '@oriel/contract/visits/routes'
import { expect, test } from 'vitest'

import { createBodies, getBodies, getConversationId, listAllMessages } from '../fixtures/chat'
import { buildExternalInvoiceInput } from '../fixtures/invoices'
import { getPushes, registerPushToken } from '../fixtures/notifications'
import { submitTestCard } from '../fixtures/payments'
import { buildBookingBody, createRoom } from '../fixtures/rooms'
import { startSignedInApp } from '../support/appRuntime'
import { startCluster } from './cluster'

const DATABASE_OUTAGE_MS = 30_000
const SERVICE_OUTAGE_MS = 10_000
const STEP_INTERVAL_MS = 300
const INVOICE_COUNT = 150
const RECOVERY = { timeout: 240_000, interval: 500 }

/** Repeats a request, as a user would, until the answer is neither lost nor a server error. */
async function retryRequest(client, route, input) {
  for (;;) {
    const response = await client.request(route, input).catch(() => undefined)
    if (response && response.status < 500) return response
    await sleep(STEP_INTERVAL_MS)
  }
}

/** Moves the tower to a zone where it is about noon, so that no pass expires during the test. */
async function moveTowerToNoon(cluster) {
  const offsetHours = new Date().getUTCHours() - 12
  const timeZone = `Etc/GMT${offsetHours < 0 ? '' : '+'}${offsetHours}`
  await cluster.databaseClient.query('update tower set time_zone = $1', [timeZone])
  return getLocalDate(new Date().toISOString(), timeZone)
}

async function createChatLoad(cluster) {
  const app = await startSignedInApp(cluster, 'colleague')
  const conversationId = await getConversationId(cluster, 'reception', 'colleague')
  const reception = await cluster.getClient('reception')
  return {
    runStep: (index) => app.sendText(conversationId, `Message ${index + 1}`),
    verify: (stepCount) =>
      expect
        .poll(async () => getBodies(await listAllMessages(reception, conversationId)), RECOVERY)
        .toEqual(createBodies(stepCount))
  }
}

async function createBookingLoad(cluster, today) {
  const member = await cluster.getClient('member')
  const room = await createRoom(cluster)
  const acknowledgedIds = []
  return {
    // Five half hours a day stay under the weekly quota.
    maxStepCount: 5 * 55,
    async runStep(index) {
      const slot = {
        date: addDays(today, 2 + Math.floor(index / 5)),
        time: `1${index % 5}:00`,
        minutes: 30
      }
      const { body } = await retryRequest(member, roomRoutes.createBooking, {
        body: buildBookingBody(room, { ...slot, id: randomUUID() })
      })
      acknowledgedIds.push(body.id)
    },
    async verify() {
      const { rows } = await cluster.databaseClient.query('select id from bookings order by start')
      expect(rows.map(({ id }) => id)).toEqual(acknowledgedIds)
    }
  }
}

async function inviteGuest(member, date, fields) {
  const body = {
    id: randomUUID(),
    visitorName: 'Guest',
    date,
    windowStart: '06:00',
    windowEnd: '20:00',
    ...fields
  }
  return (await retryRequest(member, visitRoutes.createVisit, { body })).body
}

async function createScanLoad(cluster, today) {
  const [member, reception] = await cluster.signInAll(['member', 'reception'])
  const pushToken = await registerPushToken(member)
  const scannedIds = []
  return {
    async runStep() {
      const { id, passToken } = await inviteGuest(member, today)
      await retryRequest(reception, visitRoutes.scanPass, {
        body: { code: `visit:${id}:${passToken}` }
      })
      scannedIds.push(id)
    },
    async verify() {
      const { rows } = await cluster.databaseClient.query(
        "select id from visits where status = 'arrived' order by created_at"
      )
      expect(rows.map(({ id }) => id)).toEqual(scannedIds)
      await expect
        .poll(() => getPushes(cluster, pushToken).length, RECOVERY)
        .toBe(scannedIds.length)
    }
  }
}

async function createMailLoad(cluster, today) {
  const member = await cluster.getClient('otherMember')
  const addresses = []
  const getRecipients = () =>
    cluster.standIns.mail.messages.map(({ to }) => to).filter((to) => to.startsWith('guest'))
  return {
    // A user can send 200 pass mails a day.
    maxStepCount: 150,
    async runStep(index) {
      addresses.push(`guest${index}@example.com`)
      await inviteGuest(member, today, { visitorEmail: addresses.at(-1) })
    },
    verify: () => expect.poll(() => getRecipients().sort(), RECOVERY).toEqual(addresses.sort())
  }
}

async function createPaymentLoad(cluster, today) {
  const [admin, management] = await cluster.signInAll(['admin', 'management'])
  const invoices = []
  while (invoices.length < INVOICE_COUNT) {
    const input = await buildExternalInvoiceInput(cluster, {
      month: today.slice(0, 7),
      dueDate: addDays(today, 14)
    })
    invoices.push(await management.call(invoiceRoutes.createExternalInvoice, input))
  }
  const chargedIds = []
  const listIds = async (query) =>
    (await cluster.databaseClient.query(query)).rows.map(({ id }) => id).sort()
  return {
    maxStepCount: INVOICE_COUNT,
    async runStep(index) {
      const { status, body: payment } = await retryRequest(admin, invoiceRoutes.payInvoice, {
        params: invoices[index]
      })
      // An attempt whose response was lost, or whose card page is down, is abandoned.
      if (status === 200)
        await submitTestCard(payment).then(
          () => chargedIds.push(invoices[index].id),
          () => undefined
        )
    },
    async verify() {
      await expect
        .poll(
          () => listIds("select invoice_id as id from payments where status = 'captured'"),
          RECOVERY
        )
        .toEqual(chargedIds.sort())
      expect(await listIds("select id from invoices where state = 'paid'")).toEqual(chargedIds)
    }
  }
}

async function applyFaults(cluster) {
  const setServicesAvailable = (isAvailable) => {
    for (const standIn of Object.values(cluster.standIns)) standIn.isAvailable = isAvailable
  }
  await sleep(3000)
  await cluster.restartProcess(0)
  cluster.setDatabaseReachable(false)
  await sleep(DATABASE_OUTAGE_MS)
  cluster.setDatabaseReachable(true)
  await sleep(3000)
  setServicesAvailable(false)
  await sleep(SERVICE_OUTAGE_MS)
  setServicesAvailable(true)
  await sleep(3000)
}

test(
  'nothing acknowledged is lost or repeated across a kill and outages',
  { timeout: 900_000 },
  async () => {
    const cluster = await startCluster()
    const today = await moveTowerToNoon(cluster)
    const loads = []
    for (const createLoad of [
      createChatLoad,
      createBookingLoad,
      createScanLoad,
      createMailLoad,
      createPaymentLoad
    ])
      loads.push(await createLoad(cluster, today))

    let areFaultsOver = false
    async function runLoad({ runStep, maxStepCount = Infinity }) {
      let stepCount = 0
      for (; !areFaultsOver && stepCount < maxStepCount; stepCount++)
        await Promise.all([runStep(stepCount), sleep(STEP_INTERVAL_MS)])
      return stepCount
    }
    const [stepCounts] = await Promise.all([
      Promise.all(loads.map(runLoad)),
      applyFaults(cluster).finally(() => (areFaultsOver = true))
    ])

    expect(Math.min(...stepCounts)).toBeGreaterThan(10)
    for (const [index, { verify }] of loads.entries()) await verify(stepCounts[index])
    expect(cluster.hasCrashedProcess()).toBe(false)
  }
)
