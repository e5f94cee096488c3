import { Platform, Share } from 'react-native'

/** False in most desktop browsers. */
export function hasShareSheet(): boolean {
  return Platform.OS !== 'web' || 'share' in navigator
}

export async function openShareSheet(title: string, message: string): Promise<void> {
  try {
    await Share.share({ title, message }, { subject: title })
  } catch (error) {
    // A browser rejects when the user closes its share sheet.
    if (!(error instanceof Error && error.name === 'AbortError')) throw error
  }
}
