import { setTimeout as sleep } from 'node:timers/promises'

import { officeRoutes } from '@oriel/contract/office/routes'
import { UNIT_STATUSES } from '@oriel/contract/office/schemas'
import { DESKS } from '@oriel/contract/roles'
import fc from 'fast-check'
import { expect, test } from 'vitest'

import { getBodies, getConversationId, listAllMessages } from '../fixtures/chat'
import { getUnit } from '../fixtures/office'
import { createNodeServices, signInApp, startApp } from '../support/appRuntime'
import { TEST_SEED } from '../support/seedPropertyTests'
import { waitUntil } from '../support/waitUntil'
import { startCluster } from './cluster'
import { createFaultySocket } from './faultySocket'

const IS_LONG_FORM = process.env.FAULT_TEST_FORM === 'long'
const MESSAGES_PER_FAULT = 200
const FAULTS = ['dropAck', 'cutSockets', 'stallSocket', 'killServer', 'endDatabaseConnections']
const CYCLE_COUNT = IS_LONG_FORM ? 10 : 1
const MESSAGE_COUNT = CYCLE_COUNT * FAULTS.length * MESSAGES_PER_FAULT
const RECOVERY_TIMEOUT_MS = 120_000
const TENANTS = ['member', 'admin', 'colleague']

/** Each cycle applies every fault once, in a seeded order, in the middle of a burst of messages. */
function createSchedule(senderCount: number) {
  const sample = (arbitrary, numRuns) =>
    fc.sample(fc.noBias(arbitrary), { seed: TEST_SEED, numRuns })
  const faults = sample(
    fc.shuffledSubarray(FAULTS, { minLength: FAULTS.length }),
    CYCLE_COUNT
  ).flat()
  const senderIndexes = sample(fc.nat(senderCount - 1), MESSAGE_COUNT)
  return faults.map((fault) => ({
    fault,
    senderIndexes: senderIndexes.splice(0, MESSAGES_PER_FAULT)
  }))
}

async function startClient(cluster, login: string) {
  const socket = createFaultySocket(cluster.url)
  const app = await startApp(createNodeServices(cluster.url, { openSocket: socket.open }))
  await signInApp(app, cluster, login)
  return { login, app, socket, getUnits: app.observeRoute(officeRoutes.listUnits) }
}

/** Returns one participant for each side of each conversation. */
async function openConversations(cluster, clients) {
  const participants = []
  for (const tenant of TENANTS) {
    for (const desk of DESKS) {
      const conversationId = await getConversationId(cluster, desk, tenant)
      for (const client of clients.filter(({ login }) => login === tenant || login === desk)) {
        participants.push({
          ...client,
          conversationId,
          sentBodies: [],
          getMessages: client.app.observeMessages(conversationId)
        })
      }
    }
  }
  return participants
}

function applyFault(fault: string, { cluster, socket, roundIndex }) {
  if (fault === 'dropAck') return socket.dropNextAck()
  if (fault === 'stallSocket') return socket.stall()
  if (fault === 'cutSockets') return cluster.cutClientConnections()
  if (fault === 'killServer') return cluster.restartProcess(roundIndex % 2)
  return cluster.endDatabaseConnections()
}

test(
  `${MESSAGE_COUNT} messages are stored once and in order under faults`,
  { timeout: CYCLE_COUNT * 300_000 },
  async () => {
    const cluster = await startCluster()
    const clients = await Promise.all(
      [...TENANTS, ...DESKS].map((login) => startClient(cluster, login))
    )
    const participants = await openConversations(cluster, clients)
    const management = await cluster.getClient('management')
    const unit = await getUnit(cluster)
    const isIdle = ({ app }) =>
      app.realtime.status$.value === 'open' && app.store.getState().outbox.length === 0

    for (const [roundIndex, { fault, senderIndexes }] of createSchedule(
      participants.length
    ).entries()) {
      let faultCompletion
      for (const [index, senderIndex] of senderIndexes.entries()) {
        const { app, socket, conversationId, sentBodies } = participants[senderIndex]
        sentBodies.push(`${roundIndex}-${index}`)
        app.sendText(conversationId, sentBodies.at(-1))
        if (index === MESSAGES_PER_FAULT / 2) {
          const body = { status: UNIT_STATUSES[roundIndex % UNIT_STATUSES.length] }
          // The fault may interrupt this change. Clients must end on whichever status is stored.
          const statusChange = management
            .request(officeRoutes.setUnitStatus, { params: unit, body })
            .catch(() => undefined)
          faultCompletion = Promise.all([
            statusChange,
            applyFault(fault, { cluster, socket, roundIndex })
          ])
        }
        await sleep(1)
      }
      await faultCompletion
      await waitUntil(
        () => clients.filter(isIdle).length >= clients.length - 1,
        RECOVERY_TIMEOUT_MS
      )
    }
    await waitUntil(() => clients.every(isIdle), RECOVERY_TIMEOUT_MS)

    const pollOptions = { timeout: RECOVERY_TIMEOUT_MS }
    for (const { app, conversationId, sentBodies, getMessages } of participants) {
      const stored = await listAllMessages(management, conversationId)
      const ownMessages = stored.filter(
        ({ senderId }) => senderId === app.store.getState().session.user.id
      )
      expect(getBodies(ownMessages)).toEqual(sentBodies)
      expect(stored.map(({ seq }) => seq)).toEqual(stored.map((_, index) => index + 1))
      await expect.poll(getMessages, pollOptions).toEqual(stored)
    }
    const storedUnit = await getUnit(cluster)
    expect(storedUnit.statusVersion).toBeGreaterThan(0)
    for (const { getUnits } of clients)
      await expect.poll(() => getUnits().items, pollOptions).toContainEqual(storedUnit)
    expect(cluster.hasCrashedProcess()).toBe(false)
  }
)
