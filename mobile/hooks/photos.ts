import { photoRoutes, type PhotoSize } from '@oriel/contract/photos/routes'
import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import type { ImageSource } from 'expo-image'

import { buildHeaders } from '@/lib/api/request'
import { getLocalPhotoUri } from '@/lib/device/files'

import { useRuntime } from './runtime'

/** A photo on the server, by the path of the route that serves it, or one on this device. */
export type PhotoReference = { path: string } | { localId: string }

export function usePhotoSource(
  photo: PhotoReference,
  size: PhotoSize
): UseQueryResult<ImageSource> {
  const { session, services } = useRuntime()
  return useQuery({
    queryKey: ['photo-source', photo, size],
    async queryFn() {
      if ('localId' in photo) return { uri: await getLocalPhotoUri(photo.localId) }
      // Offline there may be no token, and the phone's image cache can still have the photo.
      const accessToken = await session.getAccessToken().catch(() => undefined)
      const uri = `${services.server.url}${photo.path}?size=${size}`
      return { uri, cacheKey: uri, headers: buildHeaders(services.server, accessToken) }
    },
    // The source contains an access token, which expires and must not be stored.
    meta: { isPersisted: false },
    gcTime: 0
  })
}

/** Returns a function that uploads a local photo under its own id. Repeating it is safe. */
export function usePhotoUpload(): (photoId: string) => Promise<void> {
  const { api, services } = useRuntime()
  return async (id) => {
    const bytes = await services.files.readLocalPhoto(id)
    await api.upload(photoRoutes.uploadPhoto, { params: { id } }, { bytes })
  }
}
