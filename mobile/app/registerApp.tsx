import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular'
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold'
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold'
import Ionicons from '@expo/vector-icons/Ionicons'
import { registerRootComponent } from 'expo'
import { useFonts } from 'expo-font'
import * as SplashScreen from 'expo-splash-screen'
import { type ReactNode, useEffect, useState } from 'react'

import { type Runtime, startRuntime } from '@/lib/runtime'
import type { AppServices } from '@/lib/services'

import { App } from './App'

const FONTS = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold, ...Ionicons.font }

/** Starts the app with `services`. The splash screen stays until the cache and the fonts are read. */
export function registerApp(services: AppServices): void {
  void SplashScreen.preventAutoHideAsync()
  const startup = startRuntime(services)

  function Root(): ReactNode {
    const [runtime, setRuntime] = useState<Runtime>()
    const [areFontsLoaded, fontError] = useFonts(FONTS)
    const isReady = runtime !== undefined && (areFontsLoaded || fontError !== null)
    useEffect(() => void startup.then((started) => setRuntime(started.runtime)), [])
    useEffect(() => {
      if (isReady) SplashScreen.hide()
    }, [isReady])
    return isReady ? <App runtime={runtime} /> : null
  }

  registerRootComponent(Root)
}
