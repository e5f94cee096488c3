import { randomBytes } from 'node:crypto'
import type { IncomingMessage } from 'node:http'
import { json, text } from 'node:stream/consumers'

import { renderCardPage } from './cardPage'
import { createRequestSchema, type PaymentIntent, type PaymentSimulator } from './PaymentSimulator'

export const API_KEY = 'stand-in-api-key'

export type Reply = { status: number; headers: Record<string, string>; body?: string }

function createJsonReply(body: object, status = 200): Reply {
  return { status, headers: { 'content-type': 'application/json' }, body: JSON.stringify(body) }
}

export function createErrorReply(status: number, code: string, message: string): Reply {
  return createJsonReply({ error: { type: 'invalid_request', code, message } }, status)
}

function createPageReply(body: string): Reply {
  return { status: 200, headers: { 'content-type': 'text/html; charset=utf-8' }, body }
}

async function createPayment(
  simulator: PaymentSimulator,
  request: IncomingMessage
): Promise<Reply> {
  const { data, error } = createRequestSchema.safeParse(await json(request))
  if (error) return createErrorReply(400, 'IR_06', error.message)
  if (simulator.intents.has(data.payment_id)) {
    return createErrorReply(400, 'HE_01', 'payment_id already exists')
  }
  const intent: PaymentIntent = {
    ...data,
    status: 'requires_payment_method',
    locale: request.headers['accept-language'] ?? 'en',
    linkId: `plink_${randomBytes(12).toString('hex')}`
  }
  simulator.intents.set(intent.payment_id, intent)
  return createJsonReply(simulator.toResponse(intent))
}

async function cancelPayment(simulator: PaymentSimulator, intent: PaymentIntent): Promise<Reply> {
  if (intent.status !== 'requires_payment_method') {
    return createErrorReply(400, 'IR_16', `cannot cancel a payment with status ${intent.status}`)
  }
  await simulator.setStatus(intent.payment_id, 'cancelled')
  return createJsonReply(simulator.toResponse(intent))
}

async function handleCardPage(
  simulator: PaymentSimulator,
  request: IncomingMessage,
  linkId: string
): Promise<Reply> {
  const intent = [...simulator.intents.values()].find((candidate) => candidate.linkId === linkId)
  if (!intent) return createErrorReply(404, 'HE_02', 'payment link does not exist')
  if (request.method !== 'POST') return createPageReply(renderCardPage(intent))

  const form = new URLSearchParams(await text(request))
  const status = form.get('status')
  if (intent.status === 'requires_payment_method') {
    const isTestCard = await simulator.submitCard(intent, form.get('cardNumber') ?? '')
    if (!isTestCard) return createPageReply(renderCardPage(intent, true))
  } else if (intent.status === 'processing' && (status === 'succeeded' || status === 'failed')) {
    await simulator.setStatus(intent.payment_id, status)
  }
  return { status: 303, headers: { location: `${intent.return_url}?status=${intent.status}` } }
}

export async function handleRequest(
  simulator: PaymentSimulator,
  request: IncomingMessage
): Promise<Reply> {
  const [path = ''] = (request.url ?? '').split('?')
  const [, resource, id = ''] = path.split('/')
  if (resource === 'payment_link') return handleCardPage(simulator, request, id)
  if (request.headers['api-key'] !== API_KEY) {
    return createErrorReply(401, 'IR_01', 'api-key is missing or invalid')
  }

  const route = `${request.method} ${path}`
  if (route === 'POST /payments') return createPayment(simulator, request)
  const intent = simulator.intents.get(id)
  if (!intent) return createErrorReply(404, 'HE_02', 'payment does not exist')
  if (route === `GET /payments/${id}`) return createJsonReply(simulator.toResponse(intent))
  if (route === `POST /payments/${id}/cancel`) return cancelPayment(simulator, intent)
  return createErrorReply(404, 'IR_02', `unrecognized route ${route}`)
}
