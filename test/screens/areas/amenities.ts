import type { ScreenScenario } from '../scenario'

export const amenityScenarios: ScreenScenario[] = []
