import { clear, createStore, del, get, set } from 'idb-keyval'

import type { DownloadedFile } from './files'

const photoStore = createStore('oriel', 'photos')

async function getPhotoBlob(id: string): Promise<Blob> {
  const blob = await get<Blob>(id, photoStore)
  if (!blob) throw new Error(`no local photo with id ${id}`)
  return blob
}

export async function saveLocalPhoto(id: string, temporaryUri: string): Promise<void> {
  const response = await fetch(temporaryUri)
  await set(id, await response.blob(), photoStore)
}

export async function getLocalPhotoUri(id: string): Promise<string> {
  return URL.createObjectURL(await getPhotoBlob(id))
}

export async function readLocalPhoto(id: string): Promise<ArrayBuffer> {
  return (await getPhotoBlob(id)).arrayBuffer()
}

export function deleteLocalPhoto(id: string): Promise<void> {
  return del(id, photoStore)
}

export async function exportFile({ name, mimeType, bytes }: DownloadedFile): Promise<void> {
  const link = document.createElement('a')
  link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }))
  link.download = name
  link.click()
  URL.revokeObjectURL(link.href)
}

export function deleteAllFiles(): Promise<void> {
  return clear(photoStore)
}
