import type { ScreenScenario } from '../scenario'

export const exportScenarios: ScreenScenario[] = []
