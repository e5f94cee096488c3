import { once } from 'node:events'
import { createServer, type IncomingMessage } from 'node:http'
import type { AddressInfo } from 'node:net'
import { networkInterfaces } from 'node:os'

import { paymentRoutes } from '@oriel/contract/payments/routes'
import { getFormats } from '@oriel/server/lib/formats'

import { type LogEntry, registerLogPage } from '../logPage'
import type { StandIn } from '../standIn'
import { API_KEY, createErrorReply, handleRequest, type Reply } from './handleRequest'
import { PaymentSimulator, WEBHOOK_SECRET, type Webhook } from './PaymentSimulator'

export type PaymentStandIn = StandIn & { simulator: PaymentSimulator }

type WebhookEvent = {
  event_type: string
  content: { object: { description: string; amount: number; payment_link: { link: string } } }
}

/** Loopback, unless the server is on this machine's LAN address: a phone must reach the card page. */
function getListenAddress(serverUrl: string): string {
  const { hostname } = new URL(serverUrl)
  const addresses = Object.values(networkInterfaces()).flat()
  return addresses.some((entry) => entry?.address === hostname) ? hostname : '127.0.0.1'
}

function toLogEntry({ body }: Webhook): LogEntry {
  const { event_type, content } = JSON.parse(body) as WebhookEvent
  const { description, amount, payment_link } = content.object
  return {
    heading: `${description} · ${getFormats('en').formatMoney(amount)}`,
    detail: event_type,
    text: payment_link.link
  }
}

export async function startPaymentStandIn(serverUrl: string): Promise<PaymentStandIn> {
  async function getReply(request: IncomingMessage): Promise<Reply> {
    if (!standIn.isAvailable) return createErrorReply(503, 'HE_00', 'simulated outage')
    try {
      return await handleRequest(standIn.simulator, request)
    } catch (error) {
      return createErrorReply(500, 'HE_00', String(error))
    }
  }

  const httpServer = createServer(async (request, response) => {
    const { status, headers, body } = await getReply(request)
    response.writeHead(status, headers).end(body)
  })
  const address = getListenAddress(serverUrl)
  await once(httpServer.listen(0, address), 'listening')
  const origin = `http://${address}:${(httpServer.address() as AddressInfo).port}`

  const standIn: PaymentStandIn = {
    simulator: new PaymentSimulator(origin, serverUrl + paymentRoutes.receiveWebhook.path),
    environment: {
      HYPERSWITCH_URL: origin,
      HYPERSWITCH_API_KEY: API_KEY,
      HYPERSWITCH_WEBHOOK_SECRET: WEBHOOK_SECRET
    },
    isAvailable: true,
    pagePath: '/dev/payments',
    registerPages: (app) =>
      registerLogPage(app, {
        path: standIn.pagePath,
        title: 'Payment webhooks',
        items: standIn.simulator.webhooks,
        toEntry: toLogEntry
      }),
    async stop() {
      httpServer.close().closeAllConnections()
      await once(httpServer, 'close')
    }
  }
  return standIn
}
