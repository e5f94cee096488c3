import type { ScreenScenario } from '../scenario'

export const teamScenarios: ScreenScenario[] = []
