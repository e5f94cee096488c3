import { getDocumentAsync } from 'expo-document-picker'

import type { PickedDocument } from './documents'
import { type DownloadedFile, exportFile } from './files'

export async function pickDocument(mimeTypes: string[]): Promise<PickedDocument | undefined> {
  const { assets } = await getDocumentAsync({ type: mimeTypes, base64: false })
  const file = assets?.[0]?.file
  return file && { name: file.name, size: file.size, readBytes: () => file.arrayBuffer() }
}

export async function saveDocument(file: DownloadedFile): Promise<boolean> {
  await exportFile(file)
  return true
}

export function canShareDocuments(): boolean {
  const files = [new File([], 'document.pdf', { type: 'application/pdf' })]
  return 'canShare' in navigator && navigator.canShare({ files })
}

export async function shareDocument({ name, mimeType, bytes }: DownloadedFile): Promise<void> {
  try {
    await navigator.share({ files: [new File([bytes], name, { type: mimeType })] })
  } catch (error) {
    const isCancellation = error instanceof DOMException && error.name === 'AbortError'
    if (!isCancellation) throw error
  }
}
