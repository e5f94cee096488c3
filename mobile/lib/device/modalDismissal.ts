import { Platform } from 'react-native'

const IOS_DISMISSAL_DURATION_MS = 400

/** iOS refuses to present a modal, a picker or a browser while another one is being dismissed. */
export async function waitForModalDismissal(): Promise<void> {
  if (Platform.OS !== 'ios') return
  await new Promise((resolve) => setTimeout(resolve, IOS_DISMISSAL_DURATION_MS))
}
