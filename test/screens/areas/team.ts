import { teamRoutes } from '@oriel/contract/team/routes'

import type { ScreenScenario } from '../scenario'

async function findUserId(client, search: string, group?: string) {
  return (await client.listItems(teamRoutes.listUsers, { query: { search, group } }))[0].id
}

export const teamScenarios: ScreenScenario[] = [
  {
    name: 'team',
    login: 'admin',
    path: async (client) => `/team?userId=${await findUserId(client, 'Viktor Horvat')}`,
    text: 'Aiko Sato'
  },
  {
    name: 'team-people',
    login: 'management',
    path: async (client) =>
      `/people?group=former&userId=${await findUserId(client, 'Chidi Eze', 'former')}`,
    text: 'Bettina Lorenz'
  },
  {
    name: 'team-person',
    login: 'management',
    path: async (client) => `/people/${await findUserId(client, 'Marta Kowalska')}`,
    text: 'Remove from the team'
  },
  {
    name: 'team-leaver',
    login: 'admin',
    path: async (client) => `/people/${await findUserId(client, 'Jonas Weber')}`,
    text: 'Rooftop garden',
    interact: (page, t) => page.getByRole('button', { name: t('team.leaver.open') }).click()
  },
  { name: 'team-add-person', login: 'management', path: '/add-person', text: 'Full name' },
  { name: 'team-own-company', login: 'admin', path: '/company', text: 'Bay B2-14' },
  { name: 'team-own-data', login: 'member', path: '/my-data', text: 'A copy of your data' }
]
