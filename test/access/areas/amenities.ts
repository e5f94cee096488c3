import { amenityRoutes } from '@oriel/contract/amenities/routes'
import { officeRoutes } from '@oriel/contract/office/routes'

import { buildAmenityInput, updateAmenity } from '../../fixtures/amenities'
import { createApprovedMembership } from '../../fixtures/memberships'
import { type AccessExpectations, SIGNED_IN } from '../expectations'

export const expectations: AccessExpectations = {
  routes: [
    {
      route: amenityRoutes.listAmenities,
      allowed: SIGNED_IN,
      markerVisibleTo: ['management'],
      createInput: async (server) => ({
        marker: (await updateAmenity(server, 'sauna', { isOffered: false })).id
      })
    },
    {
      route: amenityRoutes.updateAmenity,
      allowed: ['management'],
      createInput: () => buildAmenityInput('gym')
    }
  ],
  events: [
    {
      type: 'amenities.updated',
      recipients: SIGNED_IN,
      async prepare(server) {
        await createApprovedMembership(server)
        return {
          trigger: () => updateAmenity(server, 'gym'),
          changedQueries: [[amenityRoutes.listAmenities], [officeRoutes.listAccessEntitlements]]
        }
      }
    }
  ]
}
