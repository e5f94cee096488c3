import { appVersionErrors } from '@oriel/contract/appVersion'
import { isApiError } from '@oriel/contract/errors'
import type { Page } from '@oriel/contract/pagination'
import type { Route, RouteInput, RouteOutput } from '@oriel/contract/route'
import {
  type InfiniteData,
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult
} from '@tanstack/react-query'

import { type DownloadedFile, exportFile } from '@/lib/device/files'
import { getRouteKey } from '@/lib/query/RouteCache'
import { showErrorToast } from '@/lib/toast'

import { useRuntime } from './runtime'

type QueryOptions = {
  enabled?: boolean
  /** For search as you type: keeps the previous result on screen, and stores nothing on the device. */
  isSearch?: boolean
}

export type MutationCallbacks<Output, Input> = {
  onSuccess?: (output: Output, input: Input) => void
  /** Return true if the screen shows the error itself. Otherwise a toast does. */
  onError?: (error: Error) => boolean
}

export type RouteQuery<R extends Route> = UseQueryResult<RouteOutput<R>>
export type RouteMutation<R extends Route> = UseMutationResult<RouteOutput<R>, Error, RouteInput<R>>
export type RouteMutationCallbacks<R extends Route> = MutationCallbacks<
  RouteOutput<R>,
  RouteInput<R>
>
export type ListQuery<Item> = UseQueryResult<Item[]>
export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>

type PageItem<R extends Route> = RouteOutput<R> extends Page<infer Item> ? Item : never

const SEARCH_OPTIONS = {
  placeholderData: keepPreviousData,
  meta: { isPersisted: false },
  staleTime: 0,
  gcTime: 60_000
}

function getPageItems<Item>(page: Page<Item>): Item[] {
  return page.items
}

function flattenPages<Item>(data: InfiniteData<Page<Item>>): Item[] {
  return data.pages.flatMap(getPageItems)
}

export function useRouteQuery<R extends Route>(
  route: R,
  input: RouteInput<R>,
  { enabled, isSearch }: QueryOptions = {}
): RouteQuery<R> {
  const { api } = useRuntime()
  return useQuery({
    queryKey: getRouteKey(route, input),
    queryFn: () => api.call(route, input),
    enabled,
    ...(isSearch && SEARCH_OPTIONS)
  })
}

/** For a list route that returns all its items in one page. `data` is the items. */
export function useRouteList<R extends Route>(
  route: R,
  input: RouteInput<R>,
  { enabled, isSearch }: QueryOptions = {}
): ListQuery<PageItem<R>> {
  const { api } = useRuntime()
  return useQuery({
    queryKey: getRouteKey(route, input),
    queryFn: () => api.call(route, input) as Promise<Page<PageItem<R>>>,
    select: getPageItems,
    enabled,
    ...(isSearch && SEARCH_OPTIONS)
  })
}

/** For a list route with a cursor. `data` is the items of all loaded pages. */
export function useRoutePages<R extends Route>(
  route: R,
  input: RouteInput<R> & { query: object },
  { enabled, isSearch }: QueryOptions = {}
): PagedQuery<PageItem<R>> {
  const { api } = useRuntime()
  return useInfiniteQuery({
    queryKey: [...getRouteKey(route, input), 'pages'],
    queryFn: ({ pageParam: cursor }) =>
      api.call(route, { ...input, query: { ...input.query, cursor } }) as Promise<
        Page<PageItem<R>>
      >,
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
    enabled,
    ...(isSearch && SEARCH_OPTIONS)
  })
}

/** A mutation whose failure shows a toast, with Retry after a server or network error. */
export function useAction<Output, Input = void>(
  run: (input: Input) => Promise<Output>,
  { onSuccess, onError }: MutationCallbacks<Output, Input> = {}
): UseMutationResult<Output, Error, Input> {
  const { backgroundErrors$ } = useRuntime()
  const mutation: UseMutationResult<Output, Error, Input> = useMutation({
    mutationFn: run,
    onSuccess,
    onError(error, input) {
      if (isApiError(error, appVersionErrors.app_outdated)) backgroundErrors$.next({ error })
      else if (!onError?.(error)) showErrorToast(error, () => mutation.mutate(input))
    }
  })
  return mutation
}

/** The queries of `invalidates` are refetched before `onSuccess` is called. */
export function useRouteMutation<R extends Route>(
  route: R,
  { invalidates = [], ...callbacks }: RouteMutationCallbacks<R> & { invalidates?: Route[] } = {}
): RouteMutation<R> {
  const { api, cache } = useRuntime()
  return useAction(async (input: RouteInput<R>) => {
    const output = await api.call(route, input)
    await cache.invalidateRoutes(invalidates)
    return output
  }, callbacks)
}

export type FileExport<R extends Route> = Omit<DownloadedFile, 'bytes'> & { input: RouteInput<R> }

/** Downloads a file route, then opens the share sheet (phone) or saves the file (browser). */
export function useFileExport<R extends Route>(
  route: R
): UseMutationResult<void, Error, FileExport<R>> {
  const { api } = useRuntime()
  return useAction(async ({ input, ...file }: FileExport<R>) =>
    exportFile({ ...file, bytes: await api.download(route, input) })
  )
}
