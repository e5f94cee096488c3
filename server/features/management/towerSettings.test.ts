import { managementRoutes as routes } from '@oriel/contract/management/routes'
import { towerRoutes } from '@oriel/contract/tower/routes'
import { test } from '@oriel/test/support/serverTest'
import { expect } from 'vitest'

test('bank codes are stored without spaces, in upper case', async ({ management }) => {
  const body = { iban: 'gb82 west 1234 5698 7654 32', bic: 'nwbk gb 2l' }
  expect(await management.call(routes.updateTowerSettings, { body })).toMatchObject({
    iban: 'GB82WEST12345698765432',
    bic: 'NWBKGB2L'
  })
})

test('invalid tower settings are named', async ({ management }) => {
  const cases = [
    ['iban', 'DE89370400440532013001', 'invalid_iban'],
    ['bic', 'MAUF', 'invalid_bic'],
    ['timeZone', 'Europe/Atlantis', 'invalid'],
    ['timeZone', '+02:00', 'invalid'],
    ['floorCount', 19, 'below_top_unit:20'],
    ['emergencyPhone', 'call Daniel', 'invalid_phone'],
    ['defaultVatBasisPoints', 10_001, 'invalid_vat_rate'],
    ['name', ' ', 'required']
  ]
  for (const [field, value, errorCode] of cases) {
    const { body } = await management.request(routes.updateTowerSettings, {
      body: { [field]: value }
    })
    expect(body.fields).toEqual({ [field]: errorCode })
  }
})

test("changing one desk's hours keeps the other desks'", async ({ management, member }) => {
  const { deskHours } = await member.call(towerRoutes.getTower)
  const reception = { opensAt: '18:00', closesAt: '02:00', weekdays: [5, 6] }
  await management.call(routes.updateTowerSettings, { body: { deskHours: { reception } } })
  expect((await member.call(towerRoutes.getTower)).deskHours).toEqual({ ...deskHours, reception })
})

test('the time zones are named after locations', async ({ management }) => {
  const ids = (await management.listItems(routes.listTimeZones)).map(({ id }) => id)
  expect(ids).toEqual(expect.arrayContaining(['Europe/Berlin', 'Asia/Kolkata', 'UTC']))
  expect(ids.filter((id) => /^(posix|Etc|CET)/.test(id))).toEqual([])
})
