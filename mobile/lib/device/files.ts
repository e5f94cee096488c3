import { Directory, File, Paths } from 'expo-file-system'
import { Image } from 'expo-image'
import { shareAsync } from 'expo-sharing'

export type DownloadedFile = { name: string; mimeType: string; bytes: ArrayBuffer }

// Only ids are stored, because iOS changes the app's container path with each update.
const getPhotoDirectory = (): Directory => new Directory(Paths.document, 'photos')
const getDownloadDirectory = (): Directory => new Directory(Paths.cache, 'downloads')
const getPhotoFile = (id: string): File => new File(getPhotoDirectory(), `${id}.jpg`)

/** Moves a temporary image to storage that survives a restart. */
export async function saveLocalPhoto(id: string, temporaryUri: string): Promise<void> {
  getPhotoDirectory().create({ idempotent: true })
  await new File(temporaryUri).move(getPhotoFile(id))
}

export async function getLocalPhotoUri(id: string): Promise<string> {
  return getPhotoFile(id).uri
}

export function readLocalPhoto(id: string): Promise<ArrayBuffer> {
  return getPhotoFile(id).arrayBuffer()
}

export async function deleteLocalPhoto(id: string): Promise<void> {
  const file = getPhotoFile(id)
  if (file.exists) file.delete()
}

/** Opens the share sheet on a phone, and starts a download in the browser. */
export async function exportFile({ name, mimeType, bytes }: DownloadedFile): Promise<void> {
  getDownloadDirectory().create({ idempotent: true })
  const file = new File(getDownloadDirectory(), name.replace(/[^\w.-]+/g, '_'))
  await file.write(new Uint8Array(bytes))
  await shareAsync(file.uri, { mimeType })
}

export async function deleteAllFiles(): Promise<void> {
  for (const directory of [getPhotoDirectory(), getDownloadDirectory()]) {
    if (directory.exists) directory.delete()
  }
  await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()])
}
