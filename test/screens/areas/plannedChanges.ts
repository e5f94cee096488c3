import type { ScreenScenario } from '../scenario'

export const plannedChangeScenarios: ScreenScenario[] = []
