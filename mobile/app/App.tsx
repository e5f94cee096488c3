import '../global.css'
import '@/lib/device/spaceKey'

import { QueryClientProvider } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context'
import { Provider as StoreProvider } from 'react-redux'

import { KeyboardProvider } from '@/components/common/keyboard'
import { ToastHost } from '@/components/common/ToastHost'
import { ErrorBoundary } from '@/components/shell/ErrorBoundary'
import { PreferencesProvider } from '@/components/shell/PreferencesProvider'
import { RuntimeContext } from '@/hooks/runtime'
import type { Runtime } from '@/lib/runtime'

import { SessionGate } from './SessionGate'

type Props = { runtime: Runtime }

export function App({ runtime }: Props): ReactNode {
  return (
    <RuntimeContext value={runtime}>
      <StoreProvider store={runtime.store}>
        <QueryClientProvider client={runtime.cache.queryClient}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
              <PreferencesProvider>
                <ErrorBoundary>
                  <SessionGate />
                </ErrorBoundary>
                <ToastHost />
              </PreferencesProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </QueryClientProvider>
      </StoreProvider>
    </RuntimeContext>
  )
}
