import { ApiError } from '@oriel/contract/errors'
import { requestRoutes } from '@oriel/contract/requests/routes'
import type {
  QueueFilter,
  RequestDetail,
  RequestFilter,
  ServiceRequest
} from '@oriel/contract/requests/schemas'
import type { RouteInput } from '@oriel/contract/route'

import { invalidateRequestLists } from '@/lib/events/requests'
import { getRouteKey } from '@/lib/query/RouteCache'

import {
  type ListQuery,
  type PagedQuery,
  type RouteMutation,
  type RouteMutationCallbacks,
  type RouteQuery,
  useAction,
  useRouteList,
  useRoutePages,
  useRouteQuery
} from './api'
import { useDraft } from './drafts'
import { useAppNavigation } from './navigation'
import { usePhotoUpload } from './photos'
import { useRuntime } from './runtime'
import { useIsWideLayout } from './theme'

type RequestRoutes = typeof requestRoutes
type MutationName =
  | 'createRequest'
  | 'setRequestStatus'
  | 'cancelRequest'
  | 'assignRequest'
  | 'addRequestNote'
  | 'rateRequest'

const QUEUE_PAGE_SIZE = 100
const DEFAULT_QUEUE_FILTER: QueueFilter = { view: 'open' }

export function useRequest(id: string): RouteQuery<RequestRoutes['getRequest']> {
  return useRouteQuery(requestRoutes.getRequest, { params: { id } })
}

export function useRequests(query: RequestFilter): PagedQuery<ServiceRequest> {
  return useRoutePages(requestRoutes.listRequests, { query })
}

export function useLatestRequests(filter: RequestFilter, limit: number): ListQuery<ServiceRequest> {
  return useRouteList(requestRoutes.listRequests, { query: { ...filter, limit } })
}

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

export function useOpenRequestCounts(
  query: Omit<RequestFilter, 'search'>
): RouteQuery<RequestRoutes['countOpenRequests']> {
  return useRouteQuery(requestRoutes.countOpenRequests, { query })
}

/** Shows a listed request beside its list in a wide window, and on its own screen otherwise. */
export function useSelectRequest(): (requestId: string) => void {
  const navigation = useAppNavigation()
  const isWide = useIsWideLayout()
  return (requestId) =>
    isWide ? navigation.setParams({ requestId }) : navigation.navigate('Request', { requestId })
}

/** Uploads the local photo that `body.photoId` names, if any, before it calls the route. */
export function useRequestMutation<Name extends MutationName>(
  name: Name,
  { onSuccess, onError }: RouteMutationCallbacks<RequestRoutes[Name]> = {}
): RouteMutation<RequestRoutes[Name]> {
  const { api, cache, services } = useRuntime()
  const uploadPhoto = usePhotoUpload()

  async function refetchRequests(): Promise<void> {
    await Promise.all([
      cache.invalidateRoutes([requestRoutes.getRequest]),
      invalidateRequestLists(cache)
    ])
  }

  return useAction(
    async (input: RouteInput<RequestRoutes[Name]>) => {
      const photoId = (input as { body?: { photoId?: string | null } }).body?.photoId
      if (photoId) await uploadPhoto(photoId)
      const request = await api.call(requestRoutes[name], input)
      const params = { id: request.id }
      cache.queryClient.setQueryData<RequestDetail>(
        getRouteKey(requestRoutes.getRequest, { params }),
        request
      )
      await refetchRequests()
      if (photoId) await services.files.deleteLocalPhoto(photoId)
      return request
    },
    {
      onSuccess,
      onError(error) {
        if (error instanceof ApiError && error.status === 409) void refetchRequests()
        return onError?.(error) ?? false
      }
    }
  )
}
