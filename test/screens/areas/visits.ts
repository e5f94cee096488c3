import { visitRoutes } from '@oriel/contract/visits/routes'

import type { ScreenScenario } from '../scenario'

async function findVisit(client, search: string) {
  return (await client.listItems(visitRoutes.listVisits, { query: { search } }))[0]
}

function createVisitPath(visitorName: string, prefix = '/visitors/') {
  return async (client) => prefix + (await findVisit(client, visitorName)).id
}

/** Scans a pass for tomorrow, which is refused and so changes no data. */
function createRefusalScenario(): ScreenScenario {
  let passCode: string
  return {
    name: 'visits-scanner-refusal',
    login: 'reception',
    async path(client) {
      passCode = (await findVisit(client, 'Amelie Fuchs')).passCode
      return '/scanner'
    },
    text: 'Pass code',
    async interact(page, t) {
      await page.getByRole('textbox').fill(passCode)
      await page.keyboard.press('Enter')
      await page.getByText(t('visits.errors.pass_not_valid_now')).waitFor()
    }
  }
}

export const visitScenarios: ScreenScenario[] = [
  { name: 'visits-list', login: 'member', path: '/bookings?view=visitors', text: 'Sofia Brandt' },
  {
    name: 'visits-list-past',
    login: 'admin',
    path: '/bookings?view=visitors',
    text: 'Beatriz Campos',
    async interact(page, t) {
      await page.getByRole('button', { name: t('common.wholeCompany') }).click()
      await page.getByRole('button', { name: t('rooms.list.past') }).click()
    }
  },
  {
    name: 'visits-list-empty',
    login: 'newMember',
    path: '/bookings?view=visitors',
    text: 'No visitors expected'
  },
  { name: 'visits-invite', login: 'member', path: '/visitors/invite', text: 'Henrik Dahl' },
  { name: 'visits-pass', login: 'member', path: createVisitPath('Sofia Brandt'), text: 'NBX 204' },
  {
    name: 'visits-group-share',
    login: 'member',
    path: createVisitPath('Amelie Fuchs'),
    text: 'Rohan Mehta',
    interact: (page, t) => page.getByRole('button', { name: t('visits.share.action') }).click()
  },
  {
    name: 'visits-past-pass',
    login: 'member',
    path: createVisitPath('Henrik Dahl'),
    text: 'Invite again'
  },
  {
    name: 'visits-today',
    login: 'reception',
    path: createVisitPath('Sofia Brandt', '/visitors/today?visitId='),
    text: 'Jakub Nowak'
  },
  {
    name: 'visits-staff-detail',
    login: 'reception',
    path: createVisitPath('Annegret'),
    text: 'Rhein-Main Treuhand'
  },
  {
    name: 'visits-walk-in',
    login: 'reception',
    path: '/visitors/walk-in',
    text: 'We tell the host at once.'
  },
  { name: 'visits-scanner', login: 'reception', path: '/scanner', text: 'Pass code' },
  createRefusalScenario()
]
