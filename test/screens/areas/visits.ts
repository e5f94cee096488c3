import type { ScreenScenario } from '../scenario'

export const visitScenarios: ScreenScenario[] = []
