import { requestRoutes } from '@oriel/contract/requests/routes'

import { uploadPhoto } from '../../fixtures/photos'
import {
  addRequestNote,
  createRequest,
  createRequestInStatus,
  REQUEST_BODY,
  setRequestStatus
} from '../../fixtures/requests'
import { type AccessExpectations, KESTREL, SIGNED_IN, STAFF } from '../expectations'

const READERS = ['member', 'admin', ...STAFF]
const NON_READERS = ['colleague', ...KESTREL]

async function createRequestInput(server) {
  return { params: { id: (await createRequest(server)).id } }
}

function createInputFactory(body) {
  return async (server) => ({ ...(await createRequestInput(server)), body })
}

export const expectations: AccessExpectations = {
  routes: [
    {
      route: requestRoutes.listRequests,
      allowed: SIGNED_IN,
      markerVisibleTo: READERS,
      async createInput(server) {
        const { id, createdBy } = await createRequest(server)
        return { query: { createdBy, search: 'Halden' }, marker: id }
      }
    },
    { route: requestRoutes.listQueue, allowed: STAFF },
    {
      route: requestRoutes.countOpenRequests,
      allowed: SIGNED_IN,
      markerVisibleTo: NON_READERS,
      async createInput(server) {
        const { createdBy } = await createRequest(server)
        return { query: { createdBy }, marker: '"open":0' }
      }
    },
    {
      route: requestRoutes.createRequest,
      allowed: ['member', ...STAFF],
      async createInput(server) {
        const { user } = await server.getClient('member')
        return { body: { ...REQUEST_BODY, tenantId: user.id } }
      }
    },
    {
      route: requestRoutes.getRequest,
      allowed: READERS,
      notFound: NON_READERS,
      markerVisibleTo: STAFF,
      async createInput(server) {
        const request = await createRequest(server)
        await addRequestNote(server, request, { note: 'Recharge this', isStaffOnly: true })
        return { params: request, marker: 'Recharge this' }
      }
    },
    {
      route: requestRoutes.getRequestPhoto,
      allowed: READERS,
      notFound: NON_READERS,
      async createInput(server) {
        const photoId = await uploadPhoto(await server.getClient('member'))
        return { params: await createRequest(server, { photoId }) }
      }
    },
    {
      route: requestRoutes.getRequestEventPhoto,
      allowed: READERS,
      notFound: NON_READERS,
      async createInput(server) {
        const photoId = await uploadPhoto(await server.getClient('facilities'))
        const { id, events } = await addRequestNote(server, await createRequest(server), {
          photoId
        })
        return { params: { id, eventId: events.at(-1).id } }
      }
    },
    {
      route: requestRoutes.setRequestStatus,
      allowed: STAFF,
      createInput: createInputFactory({ status: 'accepted' })
    },
    {
      route: requestRoutes.assignRequest,
      allowed: STAFF,
      createInput: createInputFactory({ assigneeId: null })
    },
    {
      route: requestRoutes.addRequestNote,
      allowed: STAFF,
      createInput: createInputFactory({ note: 'On our way' })
    },
    {
      route: requestRoutes.cancelRequest,
      allowed: ['member'],
      notFound: NON_READERS,
      createInput: createRequestInput
    },
    {
      route: requestRoutes.rateRequest,
      allowed: ['member'],
      notFound: NON_READERS,
      createInput: async (server) => ({
        params: await createRequestInStatus(server, 'done'),
        body: { rating: 5 }
      })
    }
  ],
  events: [
    {
      type: 'request.updated',
      recipients: READERS,
      async prepare(server) {
        const input = await createRequestInput(server)
        return {
          trigger: () => setRequestStatus(server, input.params, { status: 'accepted' }),
          changedQueries: [
            [requestRoutes.getRequest, input],
            [requestRoutes.listRequests],
            [requestRoutes.countOpenRequests]
          ]
        }
      }
    },
    {
      type: 'request.updated',
      recipients: STAFF,
      async prepare(server) {
        const input = await createRequestInput(server)
        return {
          trigger: () =>
            addRequestNote(server, input.params, { note: 'Recharge this', isStaffOnly: true }),
          changedQueries: [[requestRoutes.getRequest, input]]
        }
      }
    }
  ]
}
