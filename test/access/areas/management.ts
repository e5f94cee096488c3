import { managementRoutes as routes } from '@oriel/contract/management/routes'
import { officeRoutes } from '@oriel/contract/office/routes'
import { towerRoutes } from '@oriel/contract/tower/routes'

import {
  callAsManagement,
  createCompany,
  createParking,
  createUnit,
  getCompanyId
} from '../../fixtures/management'
import { getUnit } from '../../fixtures/office'
import { getUserId } from '../../fixtures/team'
import {
  type AccessExpectations,
  HALDEN,
  KESTREL,
  type RouteExpectation,
  SIGNED_IN,
  STAFF
} from '../expectations'

function expectManagementOnly(route, createInput?): RouteExpectation {
  return { route, allowed: ['management'], createInput }
}

async function createCompanyInput(server) {
  return { params: { id: await getCompanyId(server) } }
}

async function createCompanyZoneInput(server) {
  return { params: { id: await getCompanyId(server), zone: 'rooftop' }, body: {} }
}

async function createUserZoneInput(server) {
  return { params: { id: await getUserId(server), zone: 'rooftop' } }
}

const createUnitInput = async (server) => ({ params: await createUnit(server) })
const createParkingInput = async (server) => ({ params: await createParking(server) })

export const expectations: AccessExpectations = {
  routes: [
    expectManagementOnly(routes.getTowerSettings),
    expectManagementOnly(routes.updateTowerSettings, () => ({ body: { paymentTermDays: 30 } })),
    expectManagementOnly(routes.listTimeZones),
    expectManagementOnly(routes.getSetupProgress),
    expectManagementOnly(routes.skipSetupStep, () => ({ params: { step: 'rooms' } })),
    {
      route: routes.listCompanies,
      allowed: SIGNED_IN,
      markerVisibleTo: [...HALDEN, ...STAFF],
      createInput: () => ({ marker: 'Halden Partners' })
    },
    {
      route: routes.getCompany,
      allowed: [...HALDEN, ...STAFF],
      notFound: KESTREL,
      markerVisibleTo: ['admin', 'management'],
      createInput: async (server) => ({
        ...(await createCompanyInput(server)),
        marker: 'billing@halden.example'
      })
    },
    expectManagementOnly(routes.createCompany, () => ({ body: { name: 'Juniper' } })),
    expectManagementOnly(routes.updateCompany, createCompanyInput),
    expectManagementOnly(routes.moveOutCompany, async (server) => ({
      params: await createCompany(server)
    })),
    expectManagementOnly(routes.setCompanyAccessRule, createCompanyZoneInput),
    expectManagementOnly(routes.setAccessException, createUserZoneInput),
    expectManagementOnly(routes.deleteAccessException, createUserZoneInput),
    expectManagementOnly(routes.createUnit, () => ({
      body: { unitNumber: '2A', level: 2, areaM2: 300 }
    })),
    expectManagementOnly(routes.updateUnit, createUnitInput),
    expectManagementOnly(routes.archiveUnit, createUnitInput),
    expectManagementOnly(routes.restoreUnit, createUnitInput),
    expectManagementOnly(routes.listArchivedUnits),
    expectManagementOnly(routes.createParking, async (server) => ({
      body: { companyId: await getCompanyId(server), kind: 'on_street' }
    })),
    expectManagementOnly(routes.updateParking, createParkingInput),
    expectManagementOnly(routes.deleteParking, createParkingInput),
    {
      route: routes.setParkingPlate,
      allowed: ['admin', 'management'],
      notFound: ['otherAdmin'],
      createInput: async (server) => ({
        ...(await createParkingInput(server)),
        body: { plate: 'F-HP 12' }
      })
    }
  ],
  events: [
    {
      type: 'tower.updated',
      recipients: SIGNED_IN,
      prepare: async (server) => ({
        trigger: () =>
          callAsManagement(server, routes.updateTowerSettings, { body: { name: 'Zenith' } }),
        changedQueries: [[towerRoutes.getTower]]
      })
    },
    {
      type: 'office.updated',
      recipients: [...HALDEN, ...STAFF],
      prepare: async (server) => ({
        async trigger() {
          const params = await getUnit(server)
          await callAsManagement(server, routes.updateUnit, { params, body: { verandas: [] } })
          await createParking(server)
          const zoneInput = await createCompanyZoneInput(server)
          await callAsManagement(server, routes.setCompanyAccessRule, zoneInput)
        },
        changedQueries: [
          [officeRoutes.listUnits],
          [officeRoutes.listParking],
          [officeRoutes.listAccessEntitlements]
        ]
      })
    },
    {
      type: 'office.updated',
      recipients: ['member'],
      prepare: async (server) => ({
        trigger: async () =>
          callAsManagement(server, routes.setAccessException, await createUserZoneInput(server)),
        changedQueries: [[officeRoutes.listAccessEntitlements]]
      })
    },
    {
      type: 'directory.updated',
      recipients: [...STAFF, ...HALDEN],
      async prepare(server) {
        const input = await createCompanyInput(server)
        return {
          trigger: () =>
            callAsManagement(server, routes.updateCompany, { ...input, body: { vatId: 'DE1' } }),
          changedQueries: [[routes.listCompanies], [routes.getCompany, input]]
        }
      }
    }
  ]
}
