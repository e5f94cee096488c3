import { importRoutes } from '@oriel/contract/imports/routes'

import type { ScreenScenario } from '../scenario'

const login = 'management'

function createPathLookup(fileName: string) {
  return async (client) => {
    const imports = await client.listItems(importRoutes.listImports)
    return `/manage/imports/${imports.find((item) => item.fileName === fileName).id}`
  }
}

export const importScenarios: ScreenScenario[] = [
  { name: 'imports', login, path: '/manage/imports', text: 'Companies and units' },
  {
    name: 'imports-refused',
    login,
    path: createPathLookup('New starters.csv'),
    text: '4 rows need fixing'
  },
  {
    name: 'imports-ready',
    login,
    path: createPathLookup('Rent roll.csv'),
    text: 'Ready to import'
  },
  {
    name: 'imports-columns',
    login,
    path: createPathLookup('Rent roll.csv'),
    text: 'Ready to import',
    interact: (page, t) =>
      page.getByRole('button', { name: t('imports.columns.matched', { count: 4 }) }).click()
  },
  {
    name: 'imports-applied',
    login,
    path: createPathLookup('Mosaic Health team.csv'),
    text: 'Welcome mails'
  }
]
