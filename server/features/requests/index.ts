import { requestRoutes } from '@oriel/contract/requests/routes'

import type { Feature } from '../../context'
import { bindRoutes } from '../../lib/http/handlers'
import { readPhoto } from '../photos/photos'
import { createRequest } from './createRequest'
import { countOpenRequests, listQueue, listRequests } from './requestLists'
import { getRequest, getRequestDetail, getRequestEvent } from './requestRows'
import { requestUserData } from './userData'
import {
  addRequestNote,
  assignRequest,
  cancelRequest,
  rateRequest,
  setRequestStatus
} from './workflow'

export const requestFeature: Feature = {
  routes: bindRoutes(requestRoutes, {
    listRequests: ({ context, viewer, query }) => listRequests(context, viewer, query),
    listQueue: ({ context, viewer, query }) => listQueue(context, viewer, query),
    countOpenRequests: ({ context, viewer, query }) => countOpenRequests(context, viewer, query),
    createRequest: ({ context, viewer, body }) => createRequest(context, viewer, body),
    getRequest: ({ context, viewer, params }) => getRequestDetail(context, viewer, params.id),
    async getRequestPhoto({ context, viewer, params, query }) {
      const { photoId } = await getRequest(context, viewer, params.id)
      return readPhoto(context, photoId, query.size)
    },
    async getRequestEventPhoto({ context, viewer, params, query }) {
      const { photoId } = await getRequestEvent(context, viewer, params)
      return readPhoto(context, photoId, query.size)
    },
    setRequestStatus: ({ context, viewer, params, body }) =>
      setRequestStatus(context, viewer, params.id, body),
    cancelRequest: ({ context, viewer, params }) => cancelRequest(context, viewer, params.id),
    assignRequest: ({ context, viewer, params, body }) =>
      assignRequest(context, viewer, params.id, body),
    addRequestNote: ({ context, viewer, params, body }) =>
      addRequestNote(context, viewer, params.id, body),
    rateRequest: ({ context, viewer, params, body }) =>
      rateRequest(context, viewer, params.id, body.rating)
  }),
  cardLoaders: { request: getRequest },
  userData: requestUserData
}
