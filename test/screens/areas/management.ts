import type { ScreenScenario } from '../scenario'

export const managementScenarios: ScreenScenario[] = []
