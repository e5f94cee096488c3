import { formatPassCode } from '@oriel/contract/visits/passCodes'
import { visitRoutes } from '@oriel/contract/visits/routes'
import {
  cancelVisit,
  createArrivedVisit,
  createVisit,
  setTowerTime
} from '@oriel/test/fixtures/visits'
import { test } from '@oriel/test/support/serverTest'
import { expect } from 'vitest'

async function fetchPassPage(server, params, headers = {}) {
  const response = await server.signedOut.request(visitRoutes.getPassPage, { params, headers })
  return { ...response, html: response.body.toString() }
}

test('the page shows the code, host, address and window', async ({ server }) => {
  const visit = await createVisit(server)
  const { html } = await fetchPassPage(server, visit)
  for (const text of [
    formatPassCode(visit.passCode),
    'Jonas Weber',
    'Meridianplatz 1',
    '14:00–15:00',
    'Confirmed'
  ]) {
    expect(html).toContain(text)
  }
})

test("the page shows nothing about the host's company", async ({ server }) => {
  expect((await fetchPassPage(server, await createVisit(server))).html).not.toMatch(/halden|level/i)
})

test('the page forbids scripts, indexing, caching and referrers', async ({ server }) => {
  const { headers } = await fetchPassPage(server, await createVisit(server))
  expect(Object.fromEntries(headers)).toMatchObject({
    'content-security-policy': expect.stringMatching(/^default-src 'none'; style-src 'sha256-/),
    'x-robots-tag': 'noindex, nofollow',
    'cache-control': 'no-store',
    'referrer-policy': 'no-referrer'
  })
})

test('the token is not logged', async ({ server }) => {
  const visit = await createVisit(server)
  await fetchPassPage(server, visit)
  expect(server.logLines.join()).not.toContain(visit.passToken)
})

test('a revoked pass says so and has no QR code', async ({ server }) => {
  const { html } = await fetchPassPage(server, await cancelVisit(server, await createVisit(server)))
  expect(html).toContain('Pass revoked')
  expect(html).not.toContain('<svg')
})

test('after the arrival window the page refers the visitor to reception', async ({ server }) => {
  const visit = await createVisit(server)
  setTowerTime(server, '15:01')
  expect((await fetchPassPage(server, visit)).html).toContain('Give your name at reception')
})

test("an unknown token gets a 404 page in the browser's language", async ({ server }) => {
  expect(
    await fetchPassPage(
      server,
      { passToken: 'truncated' },
      { 'accept-language': 'fr, de-AT;q=0.8' }
    )
  ).toMatchObject({
    status: 404,
    html: expect.stringContaining('Dieser Ausweis wurde nicht gefunden')
  })
})

test("both HTML pages escape the visitor's name", async ({ server, reception }) => {
  const visit = await createArrivedVisit(server, { visitorName: '<b>Ada</b>' })
  expect((await fetchPassPage(server, visit)).html).toContain('&lt;b&gt;Ada')
  expect(String(await reception.call(visitRoutes.getOnSitePage))).toContain('&lt;b&gt;Ada')
})
