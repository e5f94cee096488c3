import type { ScreenScenario } from '../scenario'

export const requestScenarios: ScreenScenario[] = []
