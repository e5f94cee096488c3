import { officeRoutes } from '@oriel/contract/office/routes'

import { getUnit, setUnitStatus } from '../../fixtures/office'
import {
  type AccessExpectations,
  HALDEN,
  KESTREL,
  SIGNED_IN,
  STAFF,
  TENANTS
} from '../expectations'

const UNIT_READERS = [...HALDEN, ...STAFF]

async function createUnitInput(server) {
  return { params: { id: (await getUnit(server)).id } }
}

export const expectations: AccessExpectations = {
  routes: [
    {
      route: officeRoutes.listUnits,
      allowed: SIGNED_IN,
      markerVisibleTo: UNIT_READERS,
      createInput: async (server) => ({ marker: (await getUnit(server)).id })
    },
    {
      route: officeRoutes.getUnit,
      allowed: UNIT_READERS,
      notFound: KESTREL,
      createInput: createUnitInput
    },
    {
      route: officeRoutes.listUnitStatusChanges,
      allowed: UNIT_READERS,
      notFound: KESTREL,
      createInput: createUnitInput
    },
    {
      route: officeRoutes.setUnitStatus,
      allowed: STAFF,
      createInput: async (server) => ({
        ...(await createUnitInput(server)),
        body: { status: 'maintenance' }
      })
    },
    {
      route: officeRoutes.listParking,
      allowed: SIGNED_IN,
      markerVisibleTo: UNIT_READERS,
      createInput: async (server) => ({
        query: { companyId: (await getUnit(server)).companyId },
        marker: 'B2-14'
      })
    },
    { route: officeRoutes.listHeadcounts, allowed: STAFF },
    { route: officeRoutes.listAccessEntitlements, allowed: TENANTS }
  ],
  events: [
    {
      type: 'unit.status',
      recipients: UNIT_READERS,
      prepare: async (server) => ({
        trigger: () =>
          setUnitStatus(server, {
            status: 'maintenance',
            note: 'Painting',
            expectedEndAt: '2027-07-01T10:00:00+02:00'
          }),
        changedQueries: [
          [officeRoutes.listUnits],
          [officeRoutes.listUnitStatusChanges, await createUnitInput(server)]
        ]
      })
    }
  ]
}
