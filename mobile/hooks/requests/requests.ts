import { useRoute } from '@react-navigation/native'
import { ApiError } from '@oriel/contract/errors'
import { requestRoutes } from '@oriel/contract/requests/routes'
import type { RequestDetail, RequestFilter, ServiceRequest } from '@oriel/contract/requests/schemas'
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
} from '../api'
import { useAppNavigation } from '../navigation'
import { usePhotoUpload } from '../photos'
import { useRuntime } from '../runtime'
import { useIsWideLayout } from '../theme'

type RequestRoutes = typeof requestRoutes
type MutationName =
  | 'createRequest'
  | 'setRequestStatus'
  | 'cancelRequest'
  | 'assignRequest'
  | 'addRequestNote'
  | 'rateRequest'

export function useRequest(id: string): RouteQuery<RequestRoutes['getRequest']> {
  return useRouteQuery(requestRoutes.getRequest, { params: { id } })
}

export function useRequests(query: RequestFilter): PagedQuery<ServiceRequest> {
  return useRoutePages(requestRoutes.listRequests, { query })
}

export function useLatestRequests(filter: RequestFilter, limit: number): ListQuery<ServiceRequest> {
  return useRouteList(requestRoutes.listRequests, { query: { ...filter, limit } })
}

export function useOpenRequestCounts(
  query: Omit<RequestFilter, 'search'>
): RouteQuery<RequestRoutes['countOpenRequests']> {
  return useRouteQuery(requestRoutes.countOpenRequests, { query })
}

/** Shows a listed request beside its list in a wide window, and on its own screen otherwise. */
export function useRequestSelection(): {
  selectedId?: string
  selectRequest: (requestId: string) => void
} {
  const navigation = useAppNavigation()
  const params: { requestId?: string } | undefined = useRoute().params
  const isWide = useIsWideLayout()
  return {
    selectedId: isWide ? params?.requestId : undefined,
    selectRequest: (requestId) =>
      isWide ? navigation.setParams({ requestId }) : navigation.navigate('Request', { requestId })
  }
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
