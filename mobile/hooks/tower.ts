import { getLocalDate, getLocalTime } from '@oriel/contract/time'
import { towerRoutes } from '@oriel/contract/tower/routes'
import type { Tower } from '@oriel/contract/tower/schemas'
import { createContext, use } from 'react'

import type { Formatter } from '@/lib/Formatter'

import { type RouteQuery, useRouteQuery } from './api'
import { useRuntime, useSubjectValue } from './runtime'

export const TowerContext = createContext<{ tower: Tower; formatter: Formatter } | undefined>(
  undefined
)

function useTowerContext(): { tower: Tower; formatter: Formatter } {
  const value = use(TowerContext)
  if (!value) throw new Error('useTower and useFormatter require a TowerContext provider')
  return value
}

export function useTowerQuery(): RouteQuery<typeof towerRoutes.getTower> {
  return useRouteQuery(towerRoutes.getTower, {})
}

export function useTower(): Tower {
  return useTowerContext().tower
}

export function useFormatter(): Formatter {
  return useTowerContext().formatter
}

export function useToday(timeZone: string): string {
  return useSubjectValue(useRuntime().clock.now$, (now) => getLocalDate(now, timeZone))
}

/** True if the device's wall clock differs from the tower's. */
export function useIsInOtherTimeZone(): boolean {
  const { timeZone } = useTower()
  return useSubjectValue(
    useRuntime().clock.now$,
    (now) => !new Date(now).toTimeString().startsWith(getLocalTime(now, timeZone))
  )
}
