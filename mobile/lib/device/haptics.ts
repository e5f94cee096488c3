import * as Haptics from 'expo-haptics'
import { Platform } from 'react-native'

export function playHaptic(feedback: 'selection' | 'success' | 'error'): void {
  if (Platform.OS === 'web') return
  if (feedback === 'selection') void Haptics.selectionAsync()
  if (feedback === 'success')
    void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)
  if (feedback === 'error') void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error)
}
