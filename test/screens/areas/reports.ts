import type { ScreenScenario } from '../scenario'

export const reportScenarios: ScreenScenario[] = []
