import { getDocumentAsync } from 'expo-document-picker'
import { Directory, File } from 'expo-file-system'

import { type DownloadedFile, exportFile } from './files'

export type PickedDocument = { name: string; size: number; readBytes: () => Promise<ArrayBuffer> }

/** Resolves to undefined if the user closes the picker. */
export async function pickDocument(mimeTypes: string[]): Promise<PickedDocument | undefined> {
  const [asset] = (await getDocumentAsync({ type: mimeTypes })).assets ?? []
  if (!asset) return undefined
  const file = new File(asset.uri)
  return { name: asset.name, size: file.size, readBytes: () => file.arrayBuffer() }
}

function isPickerCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && /CANCELL?ED/.test(String(error.code))
}

/** Saves to a directory that the user picks. Resolves to false if they close the picker. */
export async function saveDocument({ name, mimeType, bytes }: DownloadedFile): Promise<boolean> {
  try {
    const directory = await Directory.pickDirectoryAsync()
    const file = directory.createFile(name.replace(/[^\w.-]+/g, '_'), mimeType)
    await file.write(new Uint8Array(bytes))
    return true
  } catch (error) {
    if (isPickerCancellation(error)) return false
    throw error
  }
}

export function canShareDocuments(): boolean {
  return true
}

export const shareDocument = exportFile
