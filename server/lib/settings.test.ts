import { randomBytes } from 'node:crypto'
import { readFileSync } from 'node:fs'

import { expect, test } from 'vitest'

import { parseSettings, SETTING_NAMES } from './settings'

const VALID_ENVIRONMENT = {
  DATABASE_URL: 'postgres://oriel@localhost/oriel',
  PUBLIC_URL: 'https://oriel.example.com/',
  AUTH_SECRET: randomBytes(32).toString('base64'),
  SMTP_URL: 'smtps://mail.example.com',
  MAIL_FROM: 'oriel@example.com'
}

test('the required settings are enough', () => {
  expect(parseSettings(VALID_ENVIRONMENT)).toMatchObject({
    PORT: 4000,
    PUBLIC_URL: 'https://oriel.example.com'
  })
})

test('one message names every missing setting', () => {
  expect(() => parseSettings({})).toThrow(
    new RegExp(Object.keys(VALID_ENVIRONMENT).join(': is not set\\s+'))
  )
})

test.each(['short', 'a'.repeat(64), 'changeme'.repeat(5)])(
  'the weak secret %s is refused',
  (AUTH_SECRET) => {
    expect(() => parseSettings({ ...VALID_ENVIRONMENT, AUTH_SECRET })).toThrow('AUTH_SECRET')
  }
)

test('a partly configured service names its missing settings', () => {
  const [firstName, secondName] = SETTING_NAMES.filter((name) => name.startsWith('APNS_'))
  expect(() => parseSettings({ ...VALID_ENVIRONMENT, [firstName]: 'ABCDE12345' })).toThrow(
    `${secondName}: is not set`
  )
})

test('.env.example lists exactly the settings', () => {
  const example = readFileSync(new URL('../../.env.example', import.meta.url), 'utf8')
  const names = [...example.matchAll(/^(?:# )?([A-Z][A-Z0-9_]+)=/gm)].map(([, name]) => name)
  expect(names.sort()).toEqual(SETTING_NAMES.toSorted())
})
