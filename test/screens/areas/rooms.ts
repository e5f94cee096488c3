import type { ScreenScenario } from '../scenario'

export const roomScenarios: ScreenScenario[] = []
