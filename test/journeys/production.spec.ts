import { execFile } from 'node:child_process'
import { fileURLToPath } from 'node:url'
import { promisify } from 'node:util'

import { expect } from '@playwright/test'

import { startMailStandIn } from '../../dev/server/standIns/mail'
import {
  buildPeople,
  buildPeopleLines,
  buildTowerLines,
  chooseFile,
  confirmImport
} from '../fixtures/imports'
import { getButton, getTextbox, getVisibleText, WIDE_VIEWPORT } from '../support/browserApp'
import { createTestDatabase } from '../support/databases'
import { signInWithCode, test as journeyTest } from '../support/journeyTest'
import { startProductionServer } from '../support/productionServer'
import { createSignInHelpers } from '../support/signIn'

const CREATE_MANAGER_ENTRY = fileURLToPath(
  new URL('../../server/dist/createManager.js', import.meta.url)
)
const MANAGER = { email: 'Dana@Zenith.example', name: 'Dana Reuter' }
const PERSON_COUNT = 4000

/** The output of `npm run build`, on an empty database and with its own SMTP server. */
async function startServer() {
  const mail = await startMailStandIn()
  const DATABASE_URL = await createTestDatabase({ isEmpty: true })
  const { environment, kill } = await startProductionServer({ DATABASE_URL, ...mail.environment })
  const url = environment.PUBLIC_URL
  return {
    url,
    environment,
    ...createSignInHelpers(url, { standIns: { mail } }),
    async stop() {
      await kill('SIGTERM')
      await mail.stop()
    }
  }
}

// The tests share one server. Only the first of them writes to it.
let productionServer
const test = journeyTest.extend({
  server: ({ browserName: _browserName }, provide) => provide(productionServer)
})
test.describe.configure({ mode: 'default' })
test.beforeAll(async () => {
  productionServer = await startServer()
})
test.afterAll(() => productionServer.stop())

function createManager({ environment }) {
  const commandArguments = [CREATE_MANAGER_ENTRY, MANAGER.email, MANAGER.name]
  return promisify(execFile)(process.execPath, commandArguments, {
    env: { ...process.env, ...environment }
  })
}

test('a manager opens an empty tower to 4,000 people and chats with one of them', async ({
  openApp,
  server
}) => {
  test.slow()
  await createManager(server)
  const manager = await openApp(undefined, { viewport: WIDE_VIEWPORT })
  await signInWithCode(manager, server, MANAGER.email.toLowerCase())
  await expect(getVisibleText(manager, '0 of 9 steps done')).toBeVisible()

  await getButton(manager, /Import companies/).click()
  await chooseFile(getButton(manager, 'Upload companies'), 'tower.csv', buildTowerLines())
  await expect(getVisibleText(manager, 'The tower will have 40 floors')).toBeVisible()
  await confirmImport(manager, 'Import 60 rows')
  await chooseFile(
    getButton(manager, 'Upload people'),
    'people.csv',
    buildPeopleLines(PERSON_COUNT)
  )
  await confirmImport(manager, 'Import 4,000 rows')
  await expect(getButton(manager, 'Send 4,000 welcome mails')).toBeVisible()

  const person = buildPeople(PERSON_COUNT).at(-1)
  const member = await openApp()
  await signInWithCode(member, server, person.email)
  await getButton(member, /Unit 40N/).click()
  await expect(member.getByRole('heading', { name: 'My Office' })).toBeVisible()
  await expect(getVisibleText(member, '420.5 m²')).toBeVisible()
  await getButton(member, 'Contact management').click()
  await getTextbox(member, 'Message Management').fill('When can we collect our badges?')
  await getButton(member, 'Send').click()

  await manager.getByRole('tab', { name: 'Chat, 1 unread' }).click()
  await getButton(manager, new RegExp(person.name)).click()
  await expect(manager.getByTestId('message-bubble')).toContainText('collect our badges')
  await manager.getByRole('textbox', { name: /^Reply to/ }).fill('From Monday, at reception.')
  await manager.keyboard.press('Enter')
  await expect(
    member.getByTestId('message-bubble').getByText('From Monday, at reception.')
  ).toBeVisible()
})

test("the app's script is compressed and cached, and its page is revalidated", async ({
  server
}) => {
  const page = await fetch(`${server.url}/app/`)
  const [, scriptPath] = (await page.text()).match(/<script src="([^"]*\/index-[^"]+)"/)
  expect(page.headers.get('cache-control')).toBe('no-cache')
  for (const encoding of ['br', 'gzip']) {
    const script = await fetch(server.url + scriptPath, {
      headers: { 'accept-encoding': encoding }
    })
    const { byteLength } = await script.arrayBuffer()
    expect(script.headers.get('content-encoding')).toBe(encoding)
    expect(Number(script.headers.get('content-length'))).toBeLessThan(byteLength / 2)
    expect(script.headers.get('cache-control')).toBe('max-age=31536000, immutable')
  }
})

test('the app and the API send security headers that allow no third party', async ({ server }) => {
  for (const path of ['/app/', '/me']) {
    const { headers } = await fetch(server.url + path)
    const policy = headers.get('content-security-policy')
    expect(policy.split(';')).toEqual(
      expect.arrayContaining(["default-src 'self'", "frame-ancestors 'none'"])
    )
    expect(policy).not.toMatch(/https?:|\*|'unsafe-eval'/)
    expect(headers.get('x-content-type-options')).toBe('nosniff')
    expect(headers.get('referrer-policy')).toBe('no-referrer')
  }
})
