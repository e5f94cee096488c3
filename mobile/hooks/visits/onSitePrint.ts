import { visitRoutes } from '@oriel/contract/visits/routes'
import type { UseMutationResult } from '@tanstack/react-query'

import { printHtml } from '@/lib/device/printHtml'

import { useAction } from '../api'
import { useRuntime } from '../runtime'

export function useOnSitePrint(): UseMutationResult<void, Error, void> {
  const { api } = useRuntime()
  return useAction(async () => {
    const bytes = await api.download(visitRoutes.getOnSitePage, {})
    await printHtml(new TextDecoder().decode(bytes))
  })
}
