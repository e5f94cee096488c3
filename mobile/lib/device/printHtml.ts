import { printAsync } from 'expo-print'

/** Opens the system's print dialog for an HTML document. */
export async function printHtml(html: string): Promise<void> {
  try {
    await printAsync({ html })
  } catch (error) {
    // iOS rejects when the user closes the dialog without printing.
    if ((error as { code?: string }).code !== 'ERR_PRINT_INCOMPLETE') throw error
  }
}
