import { requestRoutes } from '@oriel/contract/requests/routes'
import type { QueueFilter, ServiceRequest } from '@oriel/contract/requests/schemas'

import { createId } from '@/lib/device/createId'
import { playHaptic } from '@/lib/device/haptics'

import { type PagedQuery, useRoutePages } from '../api'
import { useDraft } from '../drafts'
import { useCurrentUser } from '../session'
import { useRequestMutation } from './requests'

const QUEUE_PAGE_SIZE = 100
const DEFAULT_QUEUE_FILTER: QueueFilter = { view: 'open' }

/** A non-empty `search` covers all requests, open and closed, and ignores `filter`. */
export function useQueue(filter: QueueFilter, search: string): PagedQuery<ServiceRequest> {
  const queue = useRoutePages(requestRoutes.listQueue, {
    query: { ...filter, limit: QUEUE_PAGE_SIZE }
  })
  const results = useRoutePages(
    requestRoutes.listRequests,
    { query: { search } },
    { isSearch: true, enabled: search !== '' }
  )
  return search ? results : queue
}

/** The Queue's filter, which the device remembers. */
export function useQueueFilter(): [QueueFilter, (filter: QueueFilter) => void] {
  const { value = DEFAULT_QUEUE_FILTER, save } = useDraft<QueueFilter>('requests.queueFilter')
  return [value, save]
}

/** Taking a request assigns it to the user, and accepts it if it is still submitted. */
export function useTakeRequest(onTaken: (request: ServiceRequest) => void): {
  takingId?: string
  takeRequest: (request: ServiceRequest) => void
} {
  const user = useCurrentUser()
  const callbacks = {
    onSuccess(request: ServiceRequest): void {
      playHaptic('success')
      onTaken(request)
    }
  }
  const acceptance = useRequestMutation('setRequestStatus', callbacks)
  const assignment = useRequestMutation('assignRequest', callbacks)
  return {
    takingId: [acceptance, assignment].find(({ isPending }) => isPending)?.variables?.params.id,
    takeRequest({ id, status, version: expectedVersion }) {
      if (status === 'submitted') {
        acceptance.mutate({
          params: { id },
          body: { id: createId(), status: 'accepted', expectedVersion }
        })
      } else {
        assignment.mutate({ params: { id }, body: { assigneeId: user.id, expectedVersion } })
      }
    }
  }
}
