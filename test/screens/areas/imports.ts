import type { ScreenScenario } from '../scenario'

export const importScenarios: ScreenScenario[] = []
