import { GYM_PASS_PREFIX } from '@oriel/contract/memberships/schemas'
import { visitRoutes } from '@oriel/contract/visits/routes'
import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useRef, useState } from 'react'

import { createId } from '@/lib/device/createId'

import { type RouteMutation, useRouteMutation } from '../api'

export type PassScanRequest = RouteMutation<typeof visitRoutes.scanPass>

type Scan = { id: string; code: string; isMembership: boolean }

type Scanner = {
  /** The scan whose result is on screen. */
  scan?: Scan
  passRequest: PassScanRequest
  /** Replaces the result on screen, so that a USB scanner needs no tap between visitors. */
  submitCode: (text: string) => void
  /** Does nothing while a result is on screen. */
  submitCameraCode: (text: string) => void
  dismissResult: () => void
}

export function useScanner(): Scanner {
  const [scan, setScan] = useState<Scan>()
  // The camera reports a code on every frame, also before the next render, so state is too late.
  const hasResult = useRef(false)
  const passRequest = useRouteMutation(visitRoutes.scanPass, { onError: () => true })

  function submitCode(text: string): void {
    const code = text.trim()
    if (code === '') return
    const isMembership = code.toLowerCase().startsWith(GYM_PASS_PREFIX)
    hasResult.current = true
    setScan({ id: createId(), code, isMembership })
    if (!isMembership) passRequest.mutate({ body: { code } })
  }

  const dismissResult = useCallback(() => {
    hasResult.current = false
    setScan(undefined)
  }, [])
  // After a return to the screen, an earlier verdict could be mistaken for the next visitor's.
  useFocusEffect(dismissResult)

  return {
    scan,
    passRequest,
    submitCode,
    submitCameraCode(text) {
      if (!hasResult.current) submitCode(text)
    },
    dismissResult
  }
}
