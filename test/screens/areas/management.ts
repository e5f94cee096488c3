import { managementRoutes } from '@oriel/contract/management/routes'
import { officeRoutes } from '@oriel/contract/office/routes'

import type { ScreenScenario } from '../scenario'

const login = 'management'

async function getCompanyId(client, namePrefix = 'Halden') {
  const companies = await client.listItems(managementRoutes.listCompanies)
  return companies.find(({ name }) => name.startsWith(namePrefix)).id
}

const getCompanyPath = async (client) => `/manage/companies/${await getCompanyId(client)}`

async function getUnitId(client) {
  const units = await client.listItems(officeRoutes.listUnits)
  return units.find(({ unitNumber }) => unitNumber === '12A').id
}

const getUnitFormPath = async (client) => `/manage/edit-unit?unitId=${await getUnitId(client)}`

const pressButton = (labelKey: string) => (page, t) =>
  page.getByRole('button', { name: t(labelKey) }).click()

export const managementScenarios: ScreenScenario[] = [
  { name: 'management-tower', login, path: '/manage/tower', text: 'Mainufer Bank' },
  { name: 'management-tower-details', login, path: '/manage/tower/details', text: 'Time zone' },
  { name: 'management-tower-billing', login, path: '/manage/tower/billing', text: 'Bank account' },
  {
    name: 'management-companies',
    login,
    path: async (client) => `/manage/companies?companyId=${await getCompanyId(client, 'Baltic')}`,
    text: 'Aster Capital'
  },
  {
    name: 'management-company',
    login,
    path: async (client) => `/manage/companies/${await getCompanyId(client, 'Hartwig')}`,
    text: 'Ute Hartwig'
  },
  {
    name: 'management-access-sheet',
    login,
    path: getCompanyPath,
    text: 'Bay B2-14',
    interact: pressButton('office.zones.lower_level')
  },
  { name: 'management-company-form', login, path: '/manage/edit-company', text: 'For invoices' },
  {
    name: 'management-move-out',
    login,
    path: async (client) => `${await getCompanyPath(client)}/move-out`,
    text: 'Charge until'
  },
  {
    name: 'management-units',
    login,
    path: async (client) => `/manage/units?unitId=${await getUnitId(client)}`,
    text: 'Mosaic Health'
  },
  { name: 'management-unit-form', login, path: getUnitFormPath, text: 'Halden Partners' },
  {
    name: 'management-lease-date',
    login,
    path: getUnitFormPath,
    text: 'Halden Partners',
    interact: pressButton('management.lease.end')
  }
]
