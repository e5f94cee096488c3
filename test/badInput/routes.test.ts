import { authRoutes } from '@oriel/contract/auth/routes'
import { PHOTO_MAX_BYTES, photoRoutes } from '@oriel/contract/photos/routes'
import { expect } from 'vitest'

import { routeExpectations } from '../access/loadExpectations'
import { createImage } from '../fixtures/photos'
import { test } from '../support/serverTest'
import { listMutations } from './mutations'

const INPUT_PARTS = ['params', 'query', 'body']

// A URL cannot encode an unpaired surrogate.
const isEncodable = (part, value) => part === 'body' || !JSON.stringify(value).includes('\\ud800')

for (const { route, allowed, createInput } of routeExpectations) {
  const parts = INPUT_PARTS.filter((part) => route[part])
  if (parts.length === 0) continue

  test(`${route.method} ${route.path} answers no bad input with a server error`, async ({
    server
  }) => {
    const client = await server.getClient(allowed[0])
    const validInput = (await createInput?.(server, allowed[0])) ?? {}
    const failures = []
    for (const part of parts) {
      for (const value of listMutations(route[part], validInput[part])) {
        if (!isEncodable(part, value)) continue
        const { status } = await client.request(route, { ...validInput, [part]: value })
        if (status >= 500)
          failures.push(`${status} for ${part} ${JSON.stringify(value).slice(0, 300)}`)
      }
    }
    expect(failures).toEqual([])
  })
}

test('a malformed, deeply nested or oversized JSON body is refused', async ({ server }) => {
  const bodies = [
    '{',
    '[]',
    '{"__proto__":{}}',
    `{"email":${'['.repeat(50_000)}${']'.repeat(50_000)}}`,
    `"${'x'.repeat(300_000)}"`
  ]
  const statuses = []
  for (const body of bodies) {
    const response = await fetch(server.url + authRoutes.requestCode.path, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body
    })
    statuses.push(response.status)
  }
  expect(statuses).toEqual([400, 400, 400, 400, 413])
})

test('a path with a broken percent-encoding is refused', async ({ member }) => {
  expect((await member.request({ method: 'GET', path: '/units/%E0%A4%A' })).body.code).toBe(
    'invalid_input'
  )
})

test('a photo over the byte limit is refused', async ({ server, member }) => {
  // Injected, because over a socket the early answer races with the rest of the upload.
  const response = await server.app.inject({
    method: 'PUT',
    url: `/photos/${crypto.randomUUID()}`,
    headers: { authorization: `Bearer ${member.accessToken}`, 'content-type': 'image/jpeg' },
    payload: Buffer.alloc(PHOTO_MAX_BYTES + 1)
  })
  expect(response.json().code).toBe('payload_too_large')
})

test('a photo over the pixel limit is refused', async ({ member }) => {
  const body = await createImage(7100, 7100).jpeg().toBuffer()
  const response = await member.request(photoRoutes.uploadPhoto, {
    params: { id: crypto.randomUUID() },
    body
  })
  expect(response.body.code).toBe('photo_unreadable')
})
