import { officeRoutes } from '@oriel/contract/office/routes'

import type { ScreenScenario } from '../scenario'

const openStatusSheet = (page) => page.getByRole('button', { name: /15A, Kestrel/ }).click()

export const officeScenarios: ScreenScenario[] = [
  { name: 'office', login: 'member', path: '/office', text: 'Bay B2-14' },
  {
    name: 'office-maintenance',
    login: 'otherMember',
    path: async (client) =>
      `/office?unitId=${(await client.listItems(officeRoutes.listUnits)).at(-1).id}`,
    text: 'Air handling unit being replaced'
  },
  {
    name: 'office-history',
    login: 'member',
    path: async (client) =>
      `/units/${(await client.listItems(officeRoutes.listUnits))[0].id}/history`,
    text: 'Sprinkler heads being replaced'
  },
  { name: 'office-units', login: 'facilities', path: '/units', text: 'Aster Capital' },
  {
    name: 'office-status-sheet',
    login: 'facilities',
    path: '/units',
    text: 'Aster Capital',
    interact: openStatusSheet
  },
  {
    name: 'office-end-time-picker',
    login: 'facilities',
    path: '/units',
    text: 'Aster Capital',
    async interact(page, t) {
      await openStatusSheet(page)
      await page.getByRole('button', { name: t('office.sheet.expectedEnd') }).click()
    }
  },
  {
    name: 'office-end-date-picker',
    login: 'facilities',
    path: '/units',
    text: 'Aster Capital',
    async interact(page, t) {
      await openStatusSheet(page)
      await page.getByRole('button', { name: t('office.sheet.expectedEnd') }).click()
      await page.getByRole('button', { name: `${t('common.date')}:` }).click()
    }
  }
]
